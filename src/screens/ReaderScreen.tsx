import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleView } from '../components/browser/ArticleView';
import { StackHeader } from '../components/ui/HeaderBar';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { TextSkeleton } from '../components/ui/TextSkeleton';
import { BYTES_PER_MEGABYTE, MAX_ARTICLE_BYTES } from '../constants/limits';
import { useCacheRetention } from '../hooks/useCacheRetention';
import { useRetryOnReconnect } from '../hooks/useRetryOnReconnect';
import { useSystemActions } from '../hooks/useSystemActions';
import type { ScreenProps } from '../navigation/routes';
import { useGetArticleQuery } from '../store/forumApi';
import { getErrorKind } from '../store/queryError';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactNode {
  const { url } = route.params;
  const { t } = useTranslation();
  const { shareUrl } = useSystemActions();
  const { data: article, error, isError, refetch } = useGetArticleQuery(url);
  useCacheRetention(url);
  useRetryOnReconnect(isError, refetch);

  function openInBrowser(): void {
    const isAboveBrowser = navigation.getState().routes.at(-2)?.name === 'Browser';
    if (isAboveBrowser) navigation.goBack();
    else navigation.push('Browser', { url });
  }

  return (
    <Screen>
      <StackHeader title={t('reader.title')}>
        <IconButton icon="export-variant" label={t('common.share')} onPress={() => shareUrl(url)} />
        <IconButton
          icon="compass-outline"
          label={t('browser.openInBrowser')}
          onPress={openInBrowser}
        />
      </StackHeader>
      {article && <ArticleView article={article} />}
      {!article && !isError && <TextSkeleton paragraphCount={6} />}
      {isError && (
        <StatusMessage
          icon="text-box-remove-outline"
          title={t('summary.unreadableArticle.title')}
          message={
            getErrorKind(error) === 'tooLarge'
              ? t('reader.tooLarge', { megabytes: MAX_ARTICLE_BYTES / BYTES_PER_MEGABYTE })
              : t('summary.unreadableArticle.message')
          }
          buttons={[
            { label: t('reader.openPage'), onPress: openInBrowser },
            { label: t('common.retry'), onPress: () => void refetch() },
          ]}
        />
      )}
    </Screen>
  );
}
