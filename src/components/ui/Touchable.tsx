import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` tints a transparent control. `fade` suits one with a background of its own. */
  feedback?: 'highlight' | 'fade';
}

export function Touchable({
  feedback = 'highlight',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  highlight: { backgroundColor: colors.pressed },
  fade: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));
