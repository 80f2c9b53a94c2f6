import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostList } from '../components/posts/PostList';
import { StackHeader } from '../components/ui/HeaderBar';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useGrowingList } from '../hooks/useGrowingList';
import { usePostPages } from '../hooks/usePostPages';
import { selectSavedPostIds } from '../store/savedPosts';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const postIds = useGrowingList(useAppSelector(selectSavedPostIds));
  const postPages = usePostPages(useMemo(() => ({ postIds }), [postIds]));

  return (
    <Screen>
      <StackHeader title={t('saved.title')} />
      <PostList
        postPages={postPages}
        view="saved"
        listKey="saved"
        emptyState={
          <StatusMessage
            icon="bookmark-outline"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
            buttons={[{ label: t('saved.browse'), onPress: () => openTab('Feed') }]}
          />
        }
      />
    </Screen>
  );
}
