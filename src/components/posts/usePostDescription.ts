import { useTranslation } from 'react-i18next';
import { useCommentCounts } from '../../hooks/useCommentCounts';
import { useSourceRating } from '../../hooks/useSourceRating';
import { formatAge } from '../../localization/format';
import type { Post } from '../../types/post';

/** Returns what a screen reader says for a post row. */
export function usePostDescription(post: Post, isVisited: boolean): string {
  const { t } = useTranslation();
  const comments = useCommentCounts(post);
  const sourceRating = useSourceRating(post);
  const { type: mediaType } = post.media;

  return [
    post.title,
    post.nsfw && t('post.nsfw'),
    post.spoiler && t('post.spoiler'),
    post.isPinned && t('post.pinned'),
    t('post.byline', { author: post.author, community: post.community }),
    formatAge(t, post.createdUtc, 'long'),
    mediaType === 'none' ? !post.isSelf && post.domain : t(`media.type.${mediaType}`),
    sourceRating && t(`ratings.${sourceRating.rating}.title`),
    t('post.score', { count: post.score }),
    comments && t('post.commentCount', { count: comments.totalCount }),
    comments?.newCount && t('post.newCommentCount', { count: comments.newCount }),
    post.flair,
    isVisited && t('post.visited'),
  ]
    .filter(Boolean)
    .join(', ');
}
