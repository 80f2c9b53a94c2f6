import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { SummaryState } from '../../hooks/useSummary';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusMessage } from '../ui/StatusMessage';

const STATUS_ICONS = {
  unavailable: 'creation-outline',
  needsDownload: 'download-outline',
  downloadFailed: 'download-off-outline',
  unreadableArticle: 'text-box-remove-outline',
  refused: 'cancel',
  failed: 'alert-circle-outline',
} as const;

function Bullets({ bullets }: { bullets: string[] }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('summary.ready'));
  return (
    <View style={commonStyles.paddedColumn}>
      {bullets.map((bullet, index) => (
        <View key={index} style={styles.bullet}>
          <AppText aria-hidden variant="name" color="secondaryText">
            •
          </AppText>
          <AppText style={commonStyles.fill}>{bullet}</AppText>
        </View>
      ))}
      <View style={commonStyles.row}>
        <Icon name="cellphone-lock" size={16} />
        <AppText variant="metadata" color="secondaryText" style={commonStyles.fill}>
          {t('summary.note')}
        </AppText>
      </View>
    </View>
  );
}

export function SummaryContent({ state }: { state: SummaryState }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  switch (state.status) {
    case 'ready':
      return <Bullets bullets={state.bullets} />;
    case 'summarising':
    case 'cancelled':
      return (
        <View style={styles.progress}>
          <ActivityIndicator size="large" color={colors.accent} />
          <AppText color="secondaryText" style={commonStyles.centredText}>
            {t('summary.progress')}
          </AppText>
        </View>
      );
    case 'downloading':
      return (
        <View style={styles.progress}>
          <ProgressBar fraction={state.fraction} />
          <AppText color="secondaryText" style={commonStyles.centredText}>
            {t('summary.downloading', { percentage: Math.round(state.fraction * 100) })}
          </AppText>
        </View>
      );
    default:
      return (
        <StatusMessage
          icon={STATUS_ICONS[state.status]}
          title={t(`summary.${state.status}.title`)}
          message={t(`summary.${state.status}.message`)}
          placement="inline"
        />
      );
  }
}

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', gap: 10 },
  progress: { justifyContent: 'center', gap: spacing.lg, minHeight: 180, padding: spacing.section },
});
