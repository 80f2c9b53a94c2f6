import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radius } from '../../styles/tokens';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 900;

/** Pulses its `SkeletonBlock` children, and is one "Loading" element for screen readers. */
export function Skeleton({
  children,
  style,
}: PropsWithChildren<Pick<ViewProps, 'style'>>): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.sm,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.separator }} />;
}
