import type { TFunction } from 'i18next';
import { formatAge } from '../../localization/format';
import { countReplies } from '../../services/comments/commentTree';
import type { CommentPresentation } from './CommentByline';

/** Returns what a screen reader says for a comment row. */
export function describeComment(
  t: TFunction,
  { comment, isCollapsed, isMuted, isNew }: CommentPresentation,
  bodyText: string,
): string {
  const position = [
    t('comments.level', { level: comment.depth + 1 }),
    isCollapsed && t('comments.collapsed', { count: countReplies(comment) }),
  ];
  const parts = isMuted
    ? [t('comments.muted'), ...position]
    : [
        comment.author,
        comment.isSubmitter && t('comments.submitterDescription'),
        comment.isModerator && t('comments.moderatorDescription'),
        comment.isPinned && t('post.pinned'),
        isNew && t('comments.new'),
        ...position,
        bodyText,
        !comment.isScoreHidden && t('post.score', { count: comment.score }),
        formatAge(t, comment.createdUtc, 'long'),
        comment.isEdited && t('comments.edited'),
      ];
  return parts.filter(Boolean).join(', ');
}
