import { lightFormat } from 'date-fns/lightFormat';
import * as z from 'zod/mini';
import type { SyncEnvelope } from '../../types/envelope';
import type { SharedFile } from '../../types/services';
import { parseJson } from '../../utils/parseJson';
import { parseEnvelope } from './parseEnvelope';

/** The fields that tell a backup of any version from another app's export. */
const backupMarkerSchema = z.object({
  version: z.number(),
  updatedAt: z.number(),
  mutes: z.array(z.unknown()),
});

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
  const value = parseJson(text.trim());
  return backupMarkerSchema.safeParse(value).success ? parseEnvelope(value) : null;
}
