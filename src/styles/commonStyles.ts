import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import type { Theme } from './theme';
import { spacing } from './tokens';

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  paddedColumn: { padding: spacing.lg, gap: spacing.md },
  floating: { boxShadow: '0 4px 16px #00000033' },
  touchTransparent: { pointerEvents: 'none' },
});

export function createBottomHairline({ colors }: Theme): ViewStyle {
  return { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator };
}

export function createBorder({ colors }: Theme, borderRadius: number): ViewStyle {
  return { borderWidth: 1, borderColor: colors.separator, borderRadius, overflow: 'hidden' };
}
