import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

export function SectionLabel({
  title,
  style,
}: { title: string } & Pick<TextProps, 'style'>): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={[styles.label, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
