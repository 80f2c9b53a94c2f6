import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { Notice } from '../ui/Notice';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.session.isOnline);
  return !isOnline && <Notice icon="wifi-off" message={t('offline.banner')} />;
}
