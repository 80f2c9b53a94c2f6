import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSystemActions } from '../../hooks/useSystemActions';
import { createBackupFile, createCommunityListFile } from '../../services/sync/backupFile';
import type { SessionState } from '../../store/sessionSlice';
import { selectEnvelope } from '../../store/syncedSlice';
import type { SyncStore } from '../../types/syncStore';
import { IconDisc } from '../ui/IconDisc';
import { ListRow, NavigationRow } from '../ui/ListRow';
import { SectionCard } from '../ui/SectionCard';

const STATUS_APPEARANCES = {
  synced: { icon: 'cloud-check-outline', color: 'success' },
  backup: { icon: 'cloud-upload-outline', color: 'success' },
  pending: { icon: 'cloud-sync-outline', color: 'secondaryText' },
  offline: { icon: 'cloud-clock-outline', color: 'secondaryText' },
  signedOut: { icon: 'cloud-off-outline', color: 'secondaryText' },
  failed: { icon: 'cloud-alert-outline', color: 'warning' },
  quotaExceeded: { icon: 'cloud-alert-outline', color: 'warning' },
  corrupt: { icon: 'cloud-alert-outline', color: 'warning' },
  newerVersion: { icon: 'update', color: 'warning' },
  unreadable: { icon: 'alert-outline', color: 'danger' },
  writeFailed: { icon: 'alert-outline', color: 'danger' },
} as const;

type DisplayedStatus = keyof typeof STATUS_APPEARANCES;

const DATE_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

function getDisplayedStatus(
  { syncStatus, isOnline }: SessionState,
  mode: SyncStore['mode'],
): DisplayedStatus {
  if (syncStatus !== 'synced' && syncStatus !== 'pending') return syncStatus;
  if (mode === 'backup') return 'backup';
  return isOnline ? syncStatus : 'offline';
}

function StatusRow({ status }: { status: DisplayedStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconDisc {...STATUS_APPEARANCES[status]} size={40} />}
      label={t(`sync.${status}.title`)}
      description={t(`sync.${status}.message`)}
    />
  );
}

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const { shareFile } = useSystemActions();
  const { mode } = useServices().syncStore;
  const envelope = useAppSelector(selectEnvelope);
  const status = useAppSelector((state) => getDisplayedStatus(state.session, mode));
  const storageProblem = useAppSelector((state) => state.session.storageProblem);
  const lastSyncedAt = useAppSelector((state) => state.device.lastSyncedAt);

  return (
    <SectionCard title={t('sync.title')}>
      <StatusRow status={status} />
      {storageProblem && <StatusRow status={storageProblem} />}
      {lastSyncedAt !== null && (
        <ListRow
          icon="clock-outline"
          label={t(`sync.lastTime.${mode}`)}
          value={t('sync.time', {
            date: new Date(lastSyncedAt),
            formatParams: { date: DATE_FORMAT },
          })}
        />
      )}
      <ListRow
        icon="export-variant"
        label={t('backup.export')}
        onPress={() => shareFile(createBackupFile(envelope))}
      />
      <ListRow
        icon="format-list-bulleted"
        label={t('backup.exportCommunities')}
        disabled={envelope.subscriptions.length === 0}
        onPress={() => shareFile(createCommunityListFile(envelope))}
      />
      <NavigationRow
        icon="backup-restore"
        label={t('backup.openImport')}
        onPress={() => pushScreen('Import')}
      />
    </SectionCard>
  );
}
