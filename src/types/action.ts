import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

export type IconName = MaterialDesignIconsIconName;

/** A command that can appear as a menu row, a button or an accessibility action. */
export interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A selection of one value from a fixed list. */
export interface Choice<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}
