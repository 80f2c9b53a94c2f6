import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { commonStyles } from '../../styles/commonStyles';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The switch only shows the state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={commonStyles.touchTransparent}>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}
