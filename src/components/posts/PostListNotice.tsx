import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PostPages } from '../../hooks/usePostPages';
import { Notice } from '../ui/Notice';

/** Explains why the posts on screen are outdated or incomplete. */
export function PostListNotice({
  postPages,
  hasPosts,
}: {
  postPages: PostPages;
  hasPosts: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const { pages, errorKind, isNextPageError, startRefresh } = postPages;
  const failedCommunityCount = pages?.[0]?.failedCommunityCount;
  const retryAction = { label: t('common.retry'), onPress: startRefresh };

  if (errorKind && hasPosts && !isNextPageError) {
    const accessAction = { label: t('access.title'), onPress: () => pushScreen('RedditAccess') };
    return (
      <Notice
        icon="alert-circle-outline"
        message={t(`errors.${errorKind}.title`)}
        action={errorKind === 'accessRefused' ? accessAction : retryAction}
      />
    );
  }
  if (!failedCommunityCount) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      message={t('feed.failedCommunities', { count: failedCommunityCount })}
      action={retryAction}
    />
  );
}
