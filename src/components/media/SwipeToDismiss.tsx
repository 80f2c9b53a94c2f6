import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { commonStyles } from '../../styles/commonStyles';
import { mediaColors } from '../../styles/palette';
import { ANIMATION_DURATION_MS } from '../../styles/tokens';

interface SwipeToDismissProps extends PropsWithChildren {
  isEnabled: boolean;
  onDismiss: () => void;
  /** Stays in place and fades with the background. */
  overlay: ReactNode;
}

/** The first axis to leave this range decides between paging and dismissing. */
export const AXIS_LOCK_RANGE: [number, number] = [-14, 14];
const DISMISS_DISTANCE = 120;
const FADE_DISTANCE = 320;
/** The release velocity counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;

export function SwipeToDismiss({
  isEnabled,
  onDismiss,
  overlay,
  children,
}: SwipeToDismissProps): ReactNode {
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
  }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(AXIS_LOCK_RANGE)
    .failOffsetX(AXIS_LOCK_RANGE)
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY, velocityY }, isComplete) => {
      const projectedDistance = Math.abs(translationY + velocityY * VELOCITY_PROJECTION_SECONDS);
      if (isComplete && projectedDistance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <>
      <Animated.View style={[styles.background, fadeStyle]} />
      <GestureDetector gesture={gesture}>
        <Animated.View style={[commonStyles.fill, contentStyle]}>{children}</Animated.View>
      </GestureDetector>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, fadeStyle]}>
        {overlay}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, backgroundColor: mediaColors.mediaBackground },
});
