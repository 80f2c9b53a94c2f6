import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';
import { getErrorMessageName, type ErrorSubject } from '../localization/getErrorMessageName';
import type { ForumErrorKind } from '../services/forum/ForumError';

export function useShowErrorToast(subject: ErrorSubject): (kind: ForumErrorKind) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (kind) => showToast(t(`errors.${getErrorMessageName(kind, subject)}.title`));
}
