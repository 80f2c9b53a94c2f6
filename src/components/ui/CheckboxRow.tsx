import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function CheckboxRow({
  isChecked,
  ...rowProps
}: ListRowProps & { isChecked: boolean }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        isChecked ? (
          <Icon name="checkbox-marked" size={24} color="accent" />
        ) : (
          <Icon name="checkbox-blank-outline" size={24} />
        )
      }
    />
  );
}
