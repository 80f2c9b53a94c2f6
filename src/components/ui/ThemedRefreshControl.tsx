import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Forwards every prop, because Android's scroll view passes its own `style` and `children`. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
