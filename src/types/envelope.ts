import * as z from 'zod/mini';
import { COMMUNITY_NAME_PATTERN } from '../constants/forum';
import { settingsSchema } from './settings';

export const ENVELOPE_VERSION = 1;
export const MUTE_KINDS = ['author', 'domain', 'keyword'] as const;

const communityNameSchema = z.string().check(z.regex(COMMUNITY_NAME_PATTERN));

const subscriptionSchema = z.object({
  /** Lower-case key. */
  name: communityNameSchema,
  displayName: communityNameSchema,
  addedAt: z.number(),
});

const muteRuleSchema = z.object({
  /** `kind:value` */
  id: z.string(),
  kind: z.enum(MUTE_KINDS),
  value: z.string().check(z.minLength(1)),
  createdAt: z.number(),
});

const savedPostSchema = z.object({ id: z.string(), savedAt: z.number() });

const communityGroupSchema = z.object({ id: z.string(), name: z.string(), updatedAt: z.number() });

/** A record of its own, so that two devices can edit one group without losing either edit. */
const groupMemberSchema = z.object({
  groupId: z.string(),
  communityName: communityNameSchema,
  addedAt: z.number(),
});

const tombstoneSchema = z.object({ key: z.string(), deletedAt: z.number() });

/** Everything that syncs between devices. All timestamps are epoch milliseconds. */
export const envelopeSchema = z.object({
  version: z.literal(ENVELOPE_VERSION),
  subscriptions: z.array(subscriptionSchema),
  mutes: z.array(muteRuleSchema),
  savedPosts: z.prefault(z.array(savedPostSchema), []),
  groups: z.prefault(z.array(communityGroupSchema), []),
  groupMembers: z.prefault(z.array(groupMemberSchema), []),
  tombstones: z.prefault(z.array(tombstoneSchema), []),
  settings: settingsSchema,
  /** The time of the first edit, or 0. Envelopes that have been merged share the earliest one. */
  createdAt: z.prefault(z.number(), 0),
  updatedAt: z.number(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type MuteRule = z.infer<typeof muteRuleSchema>;
export type MuteKind = MuteRule['kind'];
export type SavedPost = z.infer<typeof savedPostSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type SyncEnvelope = z.infer<typeof envelopeSchema>;
