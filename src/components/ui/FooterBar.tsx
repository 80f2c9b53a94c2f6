import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/useAppTheme';
import { spacing } from '../../styles/tokens';

/** Holds the main action of a screen below its scrolling content. */
export function FooterBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
