import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleView } from '../components/browser/ArticleView';
import { StackHeader } from '../components/ui/HeaderBar';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { TextSkeleton } from '../components/ui/TextSkeleton';
import { BYTES_PER_MEGABYTE, MAX_ARTICLE_BYTES } from '../constants/limits';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCacheRetention } from '../hooks/useCacheRetention';
import { useRetryOnReconnect } from '../hooks/useRetryOnReconnect';
import { useSystemActions } from '../hooks/useSystemActions';
import type { ScreenProps } from '../navigation/routes';
import { useGetArticleQuery } from '../store/forumApi';
import { getSettledErrorKind } from '../store/queryError';

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  const { url } = route.params;
  const { t } = useTranslation();
  const { goBack, isAboveScreen, pushScreen } = useAppNavigation();
  const { shareUrl } = useSystemActions();
  const { data: article, error, isFetching, refetch } = useGetArticleQuery(url);
  useCacheRetention(url);
  useRetryOnReconnect(error, refetch);
  const errorKind = getSettledErrorKind(error, isFetching);

  function getErrorMessage(): string {
    if (errorKind === 'tooLarge')
      return t('reader.tooLarge', { megabytes: MAX_ARTICLE_BYTES / BYTES_PER_MEGABYTE });
    return t(
      errorKind === 'offline' ? 'browser.failedMessage' : 'summary.unreadableArticle.message',
    );
  }

  function openInBrowser(): void {
    if (isAboveScreen('Browser')) goBack();
    else pushScreen('Browser', { url });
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
      {!article && !errorKind && <TextSkeleton paragraphCount={6} />}
      {errorKind && (
        <StatusMessage
          icon="text-box-remove-outline"
          title={t('summary.unreadableArticle.title')}
          message={getErrorMessage()}
          buttons={[
            { label: t('reader.openPage'), onPress: openInBrowser },
            { label: t('common.retry'), onPress: () => void refetch() },
          ]}
        />
      )}
    </Screen>
  );
}
