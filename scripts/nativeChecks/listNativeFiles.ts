import { execFileSync } from 'node:child_process';
import path from 'node:path';

const NATIVE_DIRECTORIES = ['android', 'ios', 'modules'];

/** Lists the native files that have one of `extensions`. Git's ignore rules exclude build output. */
export function listNativeFiles(extensions: string[]): string[] {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...NATIVE_DIRECTORIES],
    { encoding: 'utf8' },
  );
  return output.split('\n').filter((filePath) => extensions.includes(path.extname(filePath)));
}
