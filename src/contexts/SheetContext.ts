import type { ReactElement } from 'react';
import { createRequiredContext } from './createRequiredContext';

export interface SheetController {
  /** Replaces the content of the sheet when one is open. */
  openSheet: (content: ReactElement) => void;
  closeSheet: () => void;
}

export const [SheetContext, useSheet] = createRequiredContext<SheetController>('SheetContext');
