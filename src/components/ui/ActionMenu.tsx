import type { ReactNode } from 'react';
import type { Action } from '../../types/action';
import { omitAbsent, type Optional } from '../../utils/array';
import { MenuRow } from './MenuRow';
import { SheetTitle } from './SheetTitle';

interface ActionMenuProps {
  title: string;
  context: string;
  actions: Optional<Action>[];
}

export function ActionMenu({ title, context, actions }: ActionMenuProps): ReactNode {
  return (
    <>
      <SheetTitle title={title} context={context} />
      {omitAbsent(actions).map((action) => (
        <MenuRow key={action.label} {...action} />
      ))}
    </>
  );
}
