import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATINGS_SOURCE_URL } from '../../constants/links';
import { useMuteActions } from '../../hooks/useMuteActions';
import { useOpenLink } from '../../hooks/useOpenLink';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { SourceRating } from '../../types/sourceRating';
import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/IconDisc';
import { MenuRow } from '../ui/MenuRow';
import { SheetTitle } from '../ui/SheetTitle';

export const RATING_APPEARANCES = {
  high: { icon: 'shield-check', color: 'success' },
  mixed: { icon: 'shield-half-full', color: 'warning' },
  low: { icon: 'shield-alert', color: 'danger' },
} as const;

export function ReliabilitySheet({ sourceRating }: { sourceRating: SourceRating }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { muteValue } = useMuteActions();
  const { domain, rating, note } = sourceRating;
  const appearance = RATING_APPEARANCES[rating];

  return (
    <>
      <SheetTitle title={domain} />
      <View style={commonStyles.paddedColumn}>
        <View style={styles.rating}>
          <IconDisc {...appearance} size={44} />
          <AppText variant="postTitle" color={appearance.color} style={commonStyles.fill}>
            {t(`ratings.${rating}.title`)}
          </AppText>
        </View>
        <AppText>{note}</AppText>
        <AppText variant="metadata" color="secondaryText">
          {t('ratings.caveat')}
        </AppText>
      </View>
      <MenuRow
        icon="wikipedia"
        label={t('ratings.openSource')}
        onPress={() => openLink(RATINGS_SOURCE_URL)}
      />
      <MenuRow
        icon="web-off"
        label={t('filters.muteDomain')}
        onPress={() => muteValue('domain', domain)}
      />
    </>
  );
}

const styles = StyleSheet.create({ rating: { ...commonStyles.row, gap: spacing.md } });
