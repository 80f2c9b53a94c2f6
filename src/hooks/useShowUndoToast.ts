import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';

export function useShowUndoToast(): (message: string, undoChange: () => void) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (message, undoChange) =>
    showToast(message, { label: t('common.undo'), onPress: undoChange });
}
