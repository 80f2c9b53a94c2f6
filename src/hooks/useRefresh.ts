import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';
import type { ErrorSubject } from '../localization/getErrorMessageName';
import { getErrorKind, type QueryResultError } from '../store/queryError';
import { useAppSelector } from './storeHooks';
import { useShowErrorToast } from './useShowErrorToast';

export interface RefreshState {
  isRefreshing: boolean;
  startRefresh: () => void;
}

type Refetch = () => Promise<{ error?: QueryResultError }>;

/** Runs a refresh that the reader asked for. A failure keeps the content and shows a toast. */
export function useRefresh(subject: ErrorSubject, refetch: Refetch): RefreshState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast(subject);
  const isOnline = useAppSelector((state) => state.session.isOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    if (!isOnline) return showToast(t('offline.refreshToast'));
    setIsRefreshing(true);
    const errorKind = getErrorKind((await refetch()).error);
    setIsRefreshing(false);
    if (errorKind) showErrorToast(errorKind);
  }

  return { isRefreshing, startRefresh: () => void runRefresh() };
}
