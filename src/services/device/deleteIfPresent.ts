import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes the file at `path`, or the directory with its contents. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
