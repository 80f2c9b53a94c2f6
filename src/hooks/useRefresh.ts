import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';
import { getErrorKind } from '../store/queryError';
import { useAppSelector } from './storeHooks';

export interface RefreshState {
  isRefreshing: boolean;
  startRefresh: () => void;
}

type Refetch = () => Promise<{ error?: Parameters<typeof getErrorKind>[0] }>;

/** Runs a refresh that the reader asked for. A failure keeps the content and shows a toast. */
export function useRefresh(refetch: Refetch): RefreshState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isOnline = useAppSelector((state) => state.session.isOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    if (!isOnline) return showToast(t('offline.refreshToast'));
    setIsRefreshing(true);
    const errorKind = getErrorKind((await refetch()).error);
    setIsRefreshing(false);
    if (errorKind) showToast(t(`errors.${errorKind}.title`));
  }

  return { isRefreshing, startRefresh: () => void runRefresh() };
}
