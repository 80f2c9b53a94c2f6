import { createEmptyEnvelope } from '../../src/services/sync/createEmptyEnvelope';
import type { MuteKind, MuteRule, Subscription, SyncEnvelope } from '../../src/types/envelope';
import type { Post } from '../../src/types/post';
import { DEFAULT_SETTINGS, type Settings } from '../../src/types/settings';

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

export function createMuteRule(kind: MuteKind, value: string, createdAt = 1): MuteRule {
  return { id: `${kind}:${value}`, kind, value, createdAt };
}

export function createNames(count: number, prefix = 'name'): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}${String(index).padStart(3, '0')}`);
}

export function createSubscription(name: string, addedAt = 1): Subscription {
  return { name, displayName: name, addedAt };
}

export function createEnvelope(
  overrides: Partial<SyncEnvelope> = {},
  settings: Partial<Settings> = {},
): SyncEnvelope {
  return { ...createEmptyEnvelope(), settings: { ...DEFAULT_SETTINGS, ...settings }, ...overrides };
}
