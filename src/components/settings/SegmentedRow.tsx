import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import type { Choice, IconName } from '../../types/action';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';

export function SegmentedRow<Value extends string>({
  icon,
  ...controlProps
}: Choice<Value> & { icon: IconName; label: string }): ReactNode {
  return (
    <>
      <ListRow icon={icon} label={controlProps.label} />
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
