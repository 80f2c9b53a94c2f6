import { useEffect, useRef } from 'react';
import { useAppSelector } from './storeHooks';

/** Calls `retryRequest` when the connection returns while `hasFailed` is true. */
export function useRetryOnReconnect(hasFailed: boolean, retryRequest: () => unknown): void {
  const isOnline = useAppSelector((state) => state.session.isOnline);
  const wasOnlineRef = useRef(isOnline);

  useEffect(() => {
    const hasReconnected = isOnline && !wasOnlineRef.current;
    wasOnlineRef.current = isOnline;
    if (hasReconnected && hasFailed) retryRequest();
  }, [isOnline, hasFailed, retryRequest]);
}
