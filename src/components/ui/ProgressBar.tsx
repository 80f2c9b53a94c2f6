import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';

export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { backgroundColor: colors.separator },
  bar: { height: 3, backgroundColor: colors.accent },
}));
