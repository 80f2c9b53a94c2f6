import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Stands for paragraphs or comments, each with a short first line. */
export function TextSkeleton({ paragraphCount }: { paragraphCount: number }): ReactNode {
  return (
    <Skeleton style={styles.paragraphs}>
      {Array.from({ length: paragraphCount }, (_, index) => (
        <View key={index} style={styles.lines}>
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock />
          <SkeletonBlock width={index % 2 === 0 ? '85%' : '60%'} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.xxl, padding: spacing.lg },
  lines: { gap: 10 },
});
