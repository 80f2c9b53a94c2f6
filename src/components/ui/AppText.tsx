import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ColorName } from '../../styles/theme';
import type { TextVariant } from '../../styles/tokens';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { text, colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[text[variant], { color: colors[color] }, style]}
    />
  );
}
