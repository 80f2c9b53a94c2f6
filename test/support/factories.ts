import type { Comment } from '../../src/types/comment';
import type { MuteKind, MuteRule } from '../../src/types/envelope';
import type { Post } from '../../src/types/post';

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'p1',
    fullname: 't3_p1',
    title: 'A title',
    author: 'alice',
    community: 'science',
    communityIconUrl: null,
    url: 'https://example.com/story',
    domain: 'example.com',
    selfText: '',
    selfTextHtml: '',
    score: 10,
    numComments: 2,
    createdUtc: 1_790_000_000,
    permalink: '/r/science/comments/p1/a_title/',
    isSelf: false,
    nsfw: false,
    spoiler: false,
    isPinned: false,
    isRemoved: false,
    flair: null,
    previews: [],
    media: { type: 'none', urls: [], items: [] },
    poll: null,
    crosspostSource: null,
    ...overrides,
  };
}

export function createComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'c1',
    author: 'bob',
    body: 'A comment',
    bodyHtml: '<p>A comment</p>',
    score: 5,
    isScoreHidden: false,
    createdUtc: 1_790_000_000,
    depth: 0,
    parentId: 't3_p1',
    isSubmitter: false,
    isModerator: false,
    isPinned: false,
    isEdited: false,
    children: [],
    moreCount: 0,
    moreIds: [],
    hasContinuation: false,
    ...overrides,
  };
}

export function createMuteRule(kind: MuteKind, value: string, createdAt = 1): MuteRule {
  return { id: `${kind}:${value}`, kind, value, createdAt };
}
