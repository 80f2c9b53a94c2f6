import type { ReactNode } from 'react';
import type { Choice, IconName } from '../../types/action';
import { MenuRadioRow } from './MenuRow';
import { SheetTitle } from './SheetTitle';

interface ChoiceMenuProps<Value extends string> extends Choice<Value> {
  title: string;
  context?: string;
  icons: Record<Value, IconName>;
}

export function ChoiceMenu<Value extends string>({
  title,
  context,
  icons,
  ...choice
}: ChoiceMenuProps<Value>): ReactNode {
  return (
    <>
      <SheetTitle title={title} context={context} />
      {choice.values.map((value) => (
        <MenuRadioRow
          key={value}
          icon={icons[value]}
          label={choice.getLabel(value)}
          isSelected={value === choice.selectedValue}
          onPress={() => choice.onSelect(value)}
        />
      ))}
    </>
  );
}
