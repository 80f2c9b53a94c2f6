import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { ANIMATION_DURATION_MS } from '../../styles/tokens';
import { Icon } from '../ui/Icon';

const ACTIVATION_DISTANCE = 24;
const TRIGGER_DISTANCE = 56;
const ACTION_WIDTH = 80;

/** Calls `onCollapse` after a swipe to the left. A swipe to the right stays the back gesture. */
export function SwipeToCollapse({
  onCollapse,
  children,
}: PropsWithChildren<{ onCollapse: () => void }>): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE / 2)
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, -ACTION_WIDTH, 0)))
    .onEnd(({ translationX }, isComplete) => {
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (isComplete && translationX < -TRIGGER_DISTANCE) scheduleOnRN(onCollapse);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        {children}
        <View style={styles.action}>
          <Icon name="arrow-collapse-up" color="onAccent" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  action: {
    ...StyleSheet.absoluteFill,
    ...commonStyles.centred,
    left: '100%',
    width: ACTION_WIDTH,
    backgroundColor: colors.accent,
  },
}));
