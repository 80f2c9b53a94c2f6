import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radius } from '../../styles/tokens';
import type { Action } from '../../types/action';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Action, Pick<TouchableProps, 'style' | 'disabled' | 'feedback'> {
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  iconSize = 24,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...commonStyles.centred,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
  },
});
