import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import type { IconName } from '../../types/action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onAccent',
  tinted: 'accent',
  outlined: 'text',
  destructive: 'danger',
} satisfies Record<string, ColorName>;

export interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  /** A small pill keeps a full-size touch target. */
  size?: 'regular' | 'small';
  isBusy?: boolean;
}

export function PillButton({
  label,
  icon,
  variant = 'filled',
  size = 'regular',
  isBusy = false,
  style,
  ...touchableProps
}: PillButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = CONTENT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      {...touchableProps}
      feedback="fade"
      style={[styles.target, style]}
    >
      <View style={[styles.pill, styles[size], styles[variant]]}>
        {isBusy && <ActivityIndicator color={colors[color]} />}
        {icon && !isBusy && <Icon name={icon} size={isSmall ? 16 : 18} color={color} />}
        <AppText variant={isSmall ? 'smallControl' : 'control'} color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    ...commonStyles.centred,
    flexDirection: 'row',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xl },
  small: { minHeight: 34, paddingHorizontal: 14 },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  outlined: { borderColor: colors.outline },
  destructive: { borderColor: colors.outline },
  label: { flexShrink: 1, textAlign: 'center' },
}));
