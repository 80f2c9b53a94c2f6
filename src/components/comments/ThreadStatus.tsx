import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadState } from '../../hooks/useThread';
import { ForumErrorMessage } from '../app/ForumErrorMessage';
import { StatusMessage } from '../ui/StatusMessage';
import { TextSkeleton } from '../ui/TextSkeleton';

/** The loading, error or empty state of a thread without rows. */
export function ThreadStatus({
  threadState,
  isBelowPost,
}: {
  threadState: ThreadState;
  isBelowPost: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { thread, errorKind, retryRequest } = threadState;
  const placement = isBelowPost ? 'inline' : 'screen';

  if (thread) {
    return (
      <StatusMessage
        icon="comment-outline"
        title={t('comments.emptyTitle')}
        message={t('comments.emptyMessage')}
        placement={placement}
      />
    );
  }
  return errorKind ? (
    <ForumErrorMessage
      subject="post"
      kind={errorKind}
      onRetry={retryRequest}
      placement={placement}
    />
  ) : (
    <TextSkeleton paragraphCount={5} />
  );
}
