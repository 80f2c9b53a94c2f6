import { createPost } from '../../../test/support/factories';
import type { Post } from '../../types/post';
import { getSummarySource } from './getSummarySource';

describe('getSummarySource', () => {
  it('selects self-text of over 1,500 characters', () => {
    const post = createPost({ isSelf: true, selfText: 'a'.repeat(1501), selfTextHtml: '<p>a</p>' });

    expect(getSummarySource(post)).toEqual({ kind: 'post', postId: 'p1', html: '<p>a</p>' });
  });

  it('selects the article of a link post', () => {
    const post = createPost({ url: 'https://example.com/story', selfText: 'A short remark' });

    expect(getSummarySource(post)).toEqual({ kind: 'article', url: 'https://example.com/story' });
  });

  it.each<[string, Partial<Post>]>([
    ['self-text of exactly 1,500 characters', { isSelf: true, selfText: 'a'.repeat(1500) }],
    ['a link with media', { media: { type: 'video', urls: [], items: [] } }],
    ['a link to a video host', { url: 'https://youtu.be/abc' }],
  ])('returns null for %s', (_name, overrides) => {
    expect(getSummarySource(createPost(overrides))).toBeNull();
  });
});
