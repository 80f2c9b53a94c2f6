import type { ReactNode } from 'react';
import { useSheet } from '../../contexts/SheetContext';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface MenuRowProps extends ListRowProps {
  onPress: () => void;
}

/** A sheet row that closes its sheet, then runs its action. */
export function MenuRow({ onPress, ...rowProps }: MenuRowProps): ReactNode {
  const { closeSheet } = useSheet();

  function handlePress(): void {
    closeSheet();
    onPress();
  }
  return <ListRow {...rowProps} onPress={handlePress} />;
}

export function MenuRadioRow({
  isSelected,
  ...rowProps
}: MenuRowProps & { isSelected: boolean }): ReactNode {
  return (
    <MenuRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="accent" />}
    />
  );
}
