import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupPreview } from '../components/import/BackupPreview';
import { ImportEntryList } from '../components/import/ImportEntryList';
import { ImportFormats } from '../components/import/ImportFormats';
import { ImportSourceField } from '../components/import/ImportSourceField';
import { StackHeader } from '../components/ui/HeaderBar';
import { Screen } from '../components/ui/Screen';
import { useDiscardConfirmation } from '../components/ui/useDiscardConfirmation';
import { useImportSource } from '../hooks/useImportSource';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useImportSource();
  const { input, content } = source;
  const leaveScreen = useDiscardConfirmation(input.trim() !== '');

  return (
    <Screen>
      <StackHeader title={t('import.title')} />
      <ImportSourceField {...source} />
      {content?.kind === 'entries' && (
        <ImportEntryList entries={content.entries} onDone={leaveScreen} />
      )}
      {content?.kind === 'backup' && (
        <BackupPreview backup={content.envelope} onDone={leaveScreen} />
      )}
      {(!content || content.kind === 'failure') && <ImportFormats />}
    </Screen>
  );
}
