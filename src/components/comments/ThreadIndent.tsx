import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { getCyclicColor } from '../../styles/palette';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';

const INDENT_PER_LEVEL = 10;

/** Indents a row of a thread, and draws its separator and its rail. */
export function ThreadIndent({ depth, children }: PropsWithChildren<{ depth: number }>): ReactNode {
  const styles = useStyles();
  const { scheme } = useAppTheme();
  const marginLeft = spacing.lg + Math.max(0, depth - 1) * INDENT_PER_LEVEL;
  return (
    <View style={[styles.row, depth === 0 ? styles.topLevelRow : { marginLeft }]}>
      <View
        style={[
          styles.content,
          depth > 0 && [styles.rail, { borderLeftColor: getCyclicColor(depth - 1, scheme) }],
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    paddingRight: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  topLevelRow: { paddingLeft: spacing.lg },
  content: { gap: spacing.xs },
  rail: { paddingLeft: INDENT_PER_LEVEL, borderLeftWidth: 2 },
}));
