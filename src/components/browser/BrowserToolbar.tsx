import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSystemActions } from '../../hooks/useSystemActions';
import { isArticleUrl } from '../../services/articles/isArticleUrl';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { WebViewPage } from '../../types/services';
import { FooterBar } from '../ui/FooterBar';
import { IconButton } from '../ui/IconButton';
import { PillButton } from '../ui/PillButton';

export function BrowserToolbar({
  page: { url, canGoBack },
  onGoBack,
}: {
  page: WebViewPage;
  onGoBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const { shareUrl, openExternally } = useSystemActions();
  return (
    <FooterBar>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-left"
          iconSize={28}
          label={t('browser.previousPage')}
          disabled={!canGoBack}
          onPress={onGoBack}
        />
        <View style={styles.reader}>
          {isArticleUrl(url) && (
            <PillButton
              size="small"
              variant="tinted"
              icon="text-box-outline"
              label={t('reader.readArticle')}
              onPress={() => pushScreen('Reader', { url })}
            />
          )}
        </View>
        <IconButton icon="export-variant" label={t('common.share')} onPress={() => shareUrl(url)} />
        <IconButton
          icon="open-in-new"
          label={t('browser.openExternally')}
          onPress={() => openExternally(url)}
        />
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...commonStyles.tightRow, marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  reader: { flex: 1, alignItems: 'flex-start' },
});
