import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { previewRestore } from '../../services/sync/previewRestore';
import { restoreBackup, selectEnvelope } from '../../store/syncedSlice';
import type { SyncEnvelope } from '../../types/envelope';
import { omitAbsent } from '../../utils/array';
import { AppText } from '../ui/AppText';
import { FooterBar } from '../ui/FooterBar';
import { ListRow } from '../ui/ListRow';
import { PillButton } from '../ui/PillButton';
import { ScrollColumn } from '../ui/ScrollColumn';
import { SectionCard } from '../ui/SectionCard';

const COLLECTION_ICONS = {
  subscriptions: 'account-group-outline',
  mutes: 'filter-outline',
  savedPosts: 'bookmark-outline',
  groups: 'folder-outline',
  groupMembers: 'folder-account-outline',
} as const;

export function BackupPreview({
  backup,
  onDone,
}: {
  backup: SyncEnvelope;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const envelope = useAppSelector(selectEnvelope);
  const { changes, replacesSettings } = useMemo(
    () => previewRestore(envelope, backup),
    [envelope, backup],
  );
  const hasChanges = changes.length > 0 || replacesSettings;

  function handleRestore(): void {
    dispatch(restoreBackup(backup));
    showToast(t('backup.restored'));
    onDone();
  }

  return (
    <>
      <ScrollColumn>
        <SectionCard title={t('backup.title')}>
          {changes.map(({ name, addedCount, removedCount }) => (
            <ListRow
              key={name}
              icon={COLLECTION_ICONS[name]}
              label={t(`backup.collections.${name}`)}
              value={omitAbsent([
                addedCount > 0 && t('backup.toAdd', { total: addedCount }),
                removedCount > 0 && t('backup.toRemove', { total: removedCount }),
              ]).join(', ')}
            />
          ))}
          {replacesSettings && (
            <ListRow
              icon="cog-outline"
              label={t('tabs.settings')}
              value={t('backup.settingsReplaced')}
            />
          )}
          {!hasChanges && <ListRow icon="check-circle-outline" label={t('backup.nothingNew')} />}
        </SectionCard>
        <AppText variant="metadata" color="secondaryText">
          {t('backup.mergeNote')}
        </AppText>
      </ScrollColumn>
      <FooterBar>
        <PillButton label={t('backup.restore')} disabled={!hasChanges} onPress={handleRestore} />
      </FooterBar>
    </>
  );
}
