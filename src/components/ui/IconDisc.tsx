import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { getTintColor } from '../../styles/palette';
import type { ColorName } from '../../styles/theme';
import type { IconName } from '../../types/action';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size: number;
  color?: ColorName;
}

export function IconDisc({ icon, size, color = 'accent' }: IconDiscProps): ReactNode {
  const { colors, scheme } = useAppTheme();
  const backgroundColor = getTintColor(colors[color], scheme);
  return (
    <View
      style={[
        commonStyles.centred,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}
