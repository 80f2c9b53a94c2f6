import { SAMPLE_COMMUNITIES } from './content';
import type {
  CommentRecord,
  PostRecord,
  SampleComment,
  SampleCommunity,
  SamplePost,
} from './types';

const MAX_SLUG_WORD_COUNT = 8;
/** Each comment is this fraction as old as the one before it in pre-order. */
const COMMENT_AGE_RATIO = 0.94;

function createSlug(title: string): string {
  const words = title.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.slice(0, MAX_SLUG_WORD_COUNT).join('_');
}

/** A comment's ID is `<post ID>c<position in pre-order, from 1>`. */
function createCommentRecords(post: SamplePost): CommentRecord[] {
  let commentCount = 0;

  function createRecord(
    comment: SampleComment,
    parentFullname: string,
    depth: number,
  ): CommentRecord {
    commentCount += 1;
    const id = `${post.id}c${commentCount}`;
    const ageHours = post.ageHours * COMMENT_AGE_RATIO ** commentCount;
    const replies = (comment.replies ?? []).map((reply) =>
      createRecord(reply, `t1_${id}`, depth + 1),
    );
    const isSubmitter = comment.author === post.author;
    return { ...comment, id, parentFullname, depth, ageHours, isSubmitter, replies };
  }

  return post.comments.map((comment) => createRecord(comment, `t3_${post.id}`, 0));
}

export const POST_RECORDS: PostRecord[] = SAMPLE_COMMUNITIES.flatMap((community) =>
  community.posts.map((post) => ({
    ...post,
    community,
    permalink: `/r/${community.displayName}/comments/${post.id}/${createSlug(post.title)}/`,
    comments: createCommentRecords(post),
  })),
);

/** Returns `comments` and all their descendants in pre-order. */
export function flattenComments(comments: CommentRecord[]): CommentRecord[] {
  return comments.flatMap((comment) => [comment, ...flattenComments(comment.replies)]);
}

export function findPost(postId: string): PostRecord | undefined {
  return POST_RECORDS.find((post) => post.id === postId);
}

export function findCommunity(name: string): SampleCommunity | undefined {
  return SAMPLE_COMMUNITIES.find(
    ({ displayName }) => displayName.toLowerCase() === name.toLowerCase(),
  );
}
