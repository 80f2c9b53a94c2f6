import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { BottomInset } from './BottomInset';

/** The padded, scrolling body of a screen that is not a list. */
export function ScrollColumn({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      <BottomInset />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
