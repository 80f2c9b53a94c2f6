import { useEffect, useRef } from 'react';
import { getErrorKind, type QueryResultError } from '../store/queryError';
import { useAppSelector } from './storeHooks';

/** After each loss of the connection, retries once a request that the loss has failed. */
export function useRetryOnReconnect(error: QueryResultError, retryRequest: () => unknown): void {
  const isOnline = useAppSelector((state) => state.session.isOnline);
  const canRetryRef = useRef(false);
  const errorKind = getErrorKind(error);
  const isConnectionError = errorKind === 'offline' || errorKind === 'timeout';

  useEffect(() => {
    if (!isOnline) canRetryRef.current = true;
    if (!isOnline || !isConnectionError || !canRetryRef.current) return;
    canRetryRef.current = false;
    retryRequest();
  }, [isOnline, isConnectionError, retryRequest]);
}
