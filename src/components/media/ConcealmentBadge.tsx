import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import type { Concealment } from '../../hooks/useConcealment';
import { commonStyles } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function ConcealmentBadge({ concealment }: { concealment: Concealment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="eye-off-outline" size={18} color="onMedia" />
      <AppText variant="smallControl" color="onMedia" style={commonStyles.shrink}>
        {t(`post.reveal.${concealment}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    ...commonStyles.row,
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.mediaScrim,
  },
}));
