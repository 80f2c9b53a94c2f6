import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import type { SyncStore } from '../../types/syncStore';

/** backup_rules.xml and data_extraction_rules.xml name this file. */
const ENVELOPE_PATH = `${DocumentDirectoryPath}/sync-envelope.json`;
const TEMPORARY_PATH = `${ENVELOPE_PATH}.tmp`;

const runExclusively = pLimit(1);

/** The file that Android's Auto Backup uploads and restores at installation. */
export const backupFileSyncStore: SyncStore = {
  mode: 'backup',

  // Android does not tell an app whether backup is enabled.
  isAvailable: () => Promise.resolve(true),

  async get() {
    if (!(await exists(ENVELOPE_PATH))) return null;
    return JSON.parse(await readFile(ENVELOPE_PATH, 'utf8')) as unknown;
  },

  put: (envelope) =>
    runExclusively(async () => {
      await writeFile(TEMPORARY_PATH, JSON.stringify(envelope), 'utf8');
      // On Android this is a rename, which replaces the destination atomically.
      await moveFile(TEMPORARY_PATH, ENVELOPE_PATH);
    }),

  // The system stops the app during a restore, so the file never changes while it runs.
  onChange: () => () => undefined,
};
