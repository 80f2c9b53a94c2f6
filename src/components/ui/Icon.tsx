import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ColorName } from '../../styles/theme';
import type { IconName } from '../../types/action';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative. The control that contains the icon supplies the accessibility label. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
