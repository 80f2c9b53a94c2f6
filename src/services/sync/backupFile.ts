import { lightFormat } from 'date-fns/lightFormat';
import type { SyncEnvelope } from '../../types/envelope';
import type { SharedFile } from '../../types/services';
import { parseJson } from '../../utils/parseJson';
import { parseEnvelope } from './parseEnvelope';

/** The keys that tell a backup, even a damaged one, from another app's export. */
const BACKUP_KEYS = ['"mutes"', '"updatedAt"'];

export function createBackupFile(envelope: SyncEnvelope): SharedFile {
  return {
    fileName: `wallflower-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(envelope, null, 2),
    encoding: 'utf8',
  };
}

export function createCommunityListFile({ subscriptions }: SyncEnvelope): SharedFile {
  return {
    fileName: 'wallflower-communities.txt',
    mimeType: 'text/plain',
    content: subscriptions.map(({ displayName }) => `${displayName}\n`).join(''),
    encoding: 'utf8',
  };
}

/** Returns null when `text` is not a backup file. */
export function parseBackupText(text: string): ReturnType<typeof parseEnvelope> | null {
  if (!BACKUP_KEYS.every((key) => text.includes(key))) return null;
  // A backup pasted from a message can have text around it.
  return parseEnvelope(parseJson(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)));
}
