import { millisecondsInHour } from 'date-fns/constants';
import { FORUM_ORIGIN } from '../../../src/constants/forum';
import { findPost, flattenComments } from '../records';
import type { ForumContext, JsonObject, PollAttachment, PostRecord, Thing } from '../types';
import { getEpochSeconds } from './getEpochSeconds';
import { renderMarkdown } from './renderMarkdown';
import { serialiseCommunity } from './serialiseCommunity';
import { serialiseGallery, serialisePreview, serialiseVideo } from './serialiseMedia';

function serialisePoll({ options, remainingHours }: PollAttachment, now: number): JsonObject {
  const isClosed = remainingHours <= 0;
  return {
    options: options.map(({ text, voteCount }, index) => ({
      id: String(index + 1),
      text,
      ...(isClosed && { vote_count: voteCount }),
    })),
    total_vote_count: options.reduce((total, option) => total + option.voteCount, 0),
    voting_end_timestamp: now + remainingHours * millisecondsInHour,
    user_selection: null,
  };
}

function serialiseCrosspost(sourcePostId: string, context: ForumContext): JsonObject {
  const sourcePost = findPost(sourcePostId);
  if (!sourcePost) {
    throw new RangeError(`sourcePostId must identify a sample post, received "${sourcePostId}"`);
  }
  const { data } = serialisePost(sourcePost, context, { hasCommunityDetail: false });
  return {
    url: sourcePost.permalink,
    domain: data.domain,
    crosspost_parent: data.name,
    crosspost_parent_list: [data],
  };
}

/** Returns the fields in which `post` differs from a plain text post. */
function serialiseAttachment(post: PostRecord, context: ForumContext): JsonObject {
  const { attachment } = post;
  const { resolveMediaUrl } = context;
  switch (attachment?.kind) {
    case undefined:
      return {};
    case 'link':
      return {
        url: `https://${attachment.domain}${attachment.path}`,
        domain: attachment.domain,
        ...(attachment.preview && {
          post_hint: 'link',
          ...serialisePreview(attachment.preview, resolveMediaUrl),
        }),
      };
    case 'image':
      return {
        url: resolveMediaUrl(attachment.fileName),
        domain: attachment.domain ?? 'i.redd.it',
        post_hint: 'image',
        ...serialisePreview(attachment.fileName, resolveMediaUrl),
      };
    case 'gallery':
      return {
        url: `${FORUM_ORIGIN}/gallery/${post.id}`,
        domain: 'reddit.com',
        ...serialiseGallery(attachment, resolveMediaUrl),
      };
    case 'video':
      return {
        url: `https://v.redd.it/${post.id}`,
        domain: 'v.redd.it',
        ...serialiseVideo(attachment, resolveMediaUrl),
      };
    case 'poll':
      return { poll_data: serialisePoll(attachment, context.now) };
    case 'crosspost':
      return serialiseCrosspost(attachment.sourcePostId, context);
  }
}

export function serialisePost(
  post: PostRecord,
  context: ForumContext,
  { hasCommunityDetail }: { hasCommunityDetail: boolean },
): Thing {
  const { community, selfText = '' } = post;
  const isSelf = !post.attachment || post.attachment.kind === 'poll';
  return {
    kind: 't3',
    data: {
      id: post.id,
      name: `t3_${post.id}`,
      title: post.title,
      author: post.author,
      subreddit: community.displayName,
      subreddit_name_prefixed: `r/${community.displayName}`,
      subreddit_subscribers: community.memberCount,
      selftext: selfText,
      selftext_html: selfText
        ? `<!-- SC_OFF --><div class="md">${renderMarkdown(selfText)}</div><!-- SC_ON -->`
        : null,
      score: post.score,
      ups: post.score,
      num_comments: flattenComments(post.comments).length,
      created_utc: getEpochSeconds(context.now, post.ageHours),
      edited: false,
      permalink: post.permalink,
      url: `${FORUM_ORIGIN}${post.permalink}`,
      domain: `self.${community.displayName}`,
      thumbnail: isSelf ? 'self' : 'default',
      is_self: isSelf,
      is_video: false,
      media: null,
      secure_media: null,
      over_18: post.isNsfw ?? false,
      spoiler: post.isSpoiler ?? false,
      stickied: post.isPinned ?? false,
      distinguished: post.isPinned ? 'moderator' : null,
      link_flair_text: post.flair ?? null,
      removed_by_category: null,
      ...serialiseAttachment(post, context),
      ...(hasCommunityDetail && { sr_detail: serialiseCommunity(community, context).data }),
    },
  };
}
