import { MAX_IMPORT_BYTES } from '../../constants/limits';
import type { SyncEnvelope } from '../../types/envelope';
import { parseBackupText } from '../sync/backupFile';
import { ImportError } from './ImportError';
import { parseImportText, type ImportEntry } from './parseImportText';

type ImportFailure = ImportError['reason'] | 'newerBackup' | 'unreadable' | 'empty';

export type ImportContent =
  | { kind: 'entries'; entries: ImportEntry[] }
  | { kind: 'backup'; envelope: SyncEnvelope }
  | { kind: 'failure'; reason: ImportFailure };

export function createImportFailure(error: unknown): ImportContent {
  return { kind: 'failure', reason: error instanceof ImportError ? error.reason : 'unreadable' };
}

/** Reads `text` as a backup of this app, or else as a list of communities. */
export function parseImportSource(text: string): ImportContent {
  const backup = text.length <= MAX_IMPORT_BYTES ? parseBackupText(text) : null;
  if (backup && 'envelope' in backup) return { kind: 'backup', envelope: backup.envelope };
  if (backup)
    return { kind: 'failure', reason: backup.defect === 'corrupt' ? 'damaged' : 'newerBackup' };

  try {
    const entries = parseImportText(text);
    return entries.length > 0 ? { kind: 'entries', entries } : { kind: 'failure', reason: 'empty' };
  } catch (error) {
    return createImportFailure(error);
  }
}
