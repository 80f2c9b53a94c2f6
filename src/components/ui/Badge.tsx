import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { getTintColor } from '../../styles/palette';
import type { ColorName } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import type { IconName } from '../../types/action';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** `onMedia` gives a dark badge for use over an image. */
  color?: ColorName;
}

export function Badge({ label, icon, color = 'secondaryText' }: BadgeProps): ReactNode {
  const { colors, scheme } = useAppTheme();
  const backgroundColor =
    color === 'onMedia' ? colors.mediaScrim : getTintColor(colors[color], scheme);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={commonStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...commonStyles.tightRow,
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
