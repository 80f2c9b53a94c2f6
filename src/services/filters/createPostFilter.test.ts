import { createMuteRule, createPost } from '../../../test/support/factories';
import type { MuteKind } from '../../types/envelope';
import type { Post } from '../../types/post';
import { createPostFilter } from './createPostFilter';

type FilterCase = [description: string, kind: MuteKind, value: string, overrides: Partial<Post>];

const crosspostSource = { postId: 'p0', title: 'Big spoiler', author: 'Carol', community: 'tv' };

describe('createPostFilter', () => {
  it('shows a post when there are no rules', () => {
    expect(createPostFilter([])(createPost())).toBe(true);
  });

  it.each<FilterCase>([
    ['by a muted author in any letter case', 'author', 'alice', { author: 'Alice' }],
    ['crossposted from a muted author', 'author', 'carol', { crosspostSource }],
    ['from a muted domain', 'domain', 'example.com', { domain: 'Example.com' }],
    ['from a subdomain of a muted domain', 'domain', 'example.com', { domain: 'a.b.example.com' }],
    ['with a keyword in its title', 'keyword', 'spoiler', { title: 'Spoiler inside' }],
    ['with a keyword in its self-text', 'keyword', 'spoiler', { selfText: 'A >!spoiler!<' }],
    ['with a keyword in its source title', 'keyword', 'spoiler', { crosspostSource }],
    ['with a Markdown-escaped keyword', 'keyword', '[oc]', { selfText: '\\[OC\\] My cat' }],
  ])('hides a post %s', (_description, kind, value, overrides) => {
    const isVisible = createPostFilter([createMuteRule(kind, value)]);

    expect(isVisible(createPost(overrides))).toBe(false);
  });

  it.each<FilterCase>([
    ['by an author with a longer name', 'author', 'alice', { author: 'alice2' }],
    ['that only mentions a muted author', 'author', 'bob', { title: 'Ask Bob' }],
    ['from a domain with the same ending', 'domain', 'example.com', { domain: 'myexample.com' }],
    ['from the parent of a muted domain', 'domain', 'a.example.com', { domain: 'example.com' }],
    ['whose author equals a keyword', 'keyword', 'alice', { author: 'alice' }],
    ['with a phrase across two fields', 'keyword', 'red fox', { title: 'Red', selfText: 'fox' }],
  ])('shows a post %s', (_description, kind, value, overrides) => {
    const isVisible = createPostFilter([createMuteRule(kind, value)]);

    expect(isVisible(createPost(overrides))).toBe(true);
  });
});

it.each([
  [false, '*Game* of Thrones', '<p><em>Game</em> of Thrones</p>'],
  [false, 'Game&nbsp;of Thrones', '<p>Game&nbsp;of Thrones</p>'],
  [
    true,
    '[A link](/game_of_thrones "game of thrones")',
    '<p><a href="/game_of_thrones" title="game of thrones">A link</a></p>',
  ],
])('returns %s for the rendered text of %j', (expectedVisibility, selfText, selfTextHtml) => {
  const isVisible = createPostFilter([createMuteRule('keyword', 'game of thrones')]);

  expect(isVisible(createPost({ selfText, selfTextHtml }))).toBe(expectedVisibility);
});
