import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { useSummary } from '../../hooks/useSummary';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { SummarySource } from '../../services/summaries/getSummarySource';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { PillButton, type PillButtonProps } from '../ui/PillButton';
import { SheetTitle } from '../ui/SheetTitle';
import { SummaryContent } from './SummaryContent';

interface SummarySheetProps {
  source: SummarySource;
  title: string;
  onReadArticle?: () => void;
}

export function SummarySheet({ source, title, onReadArticle }: SummarySheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { copyText } = useSystemActions();
  const { state, retrySummary, downloadModel } = useSummary(source);

  function getMainButton(): PillButtonProps | null {
    switch (state.status) {
      case 'ready':
        return {
          label: t('common.copy'),
          onPress: () => copyText(state.bullets.map((bullet) => `• ${bullet}`).join('\n')),
        };
      case 'needsDownload':
        return { label: t('summary.download'), onPress: downloadModel };
      case 'downloadFailed':
        return { label: t('common.retry'), onPress: downloadModel };
      case 'failed':
      case 'unreadableArticle':
        return { label: t('common.retry'), onPress: retrySummary };
      default:
        return null;
    }
  }

  function openReader(): void {
    closeSheet();
    onReadArticle?.();
  }

  const mainButton = getMainButton();
  return (
    <>
      <SheetTitle title={t('summary.title')} context={title} />
      <SummaryContent state={state} />
      <View style={styles.buttons}>
        {mainButton && <PillButton {...mainButton} style={styles.button} />}
        {onReadArticle && state.status !== 'unreadableArticle' && (
          <PillButton
            variant="tinted"
            label={t('reader.readArticle')}
            onPress={openReader}
            style={styles.button}
          />
        )}
        <PillButton
          variant="outlined"
          label={t('common.close')}
          onPress={closeSheet}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    ...commonStyles.wrappingRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  button: { flexGrow: 1 },
});
