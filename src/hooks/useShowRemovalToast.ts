import type { UntimedCollections } from '../services/sync/collections';
import { applyEdit } from '../store/syncedSlice';
import { useAppDispatch } from './storeHooks';
import { useShowUndoToast } from './useShowUndoToast';

/** Returns a function that shows a toast whose Undo action adds `removedRecords` again. */
export function useShowRemovalToast(): (
  message: string,
  removedRecords: UntimedCollections,
) => void {
  const dispatch = useAppDispatch();
  const showUndoToast = useShowUndoToast();
  return (message, removedRecords) =>
    showUndoToast(message, () => dispatch(applyEdit({ added: removedRecords })));
}
