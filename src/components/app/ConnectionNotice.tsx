import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { Notice } from '../ui/Notice';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit', second: '2-digit' } as const;

/** Shows that the device is offline or that a request waits for its retry, or else `children`. */
export function ConnectionNotice({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.session.isOnline);
  const retryAt = useAppSelector((state) => state.session.rateLimitRetryAt);

  if (!isOnline) return <Notice icon="wifi-off" message={t('offline.banner')} />;
  if (retryAt === null) return children;
  return (
    <Notice
      icon="timer-sand"
      message={t('errors.busy.retrying', {
        time: new Date(retryAt),
        formatParams: { time: TIME_FORMAT },
      })}
    />
  );
}
