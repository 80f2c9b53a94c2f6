/** Builds both release bundles into build/, compiles them to Hermes bytecode and checks them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { BYTES_PER_MEGABYTE } from '../src/constants/limits';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6 * BYTES_PER_MEGABYTE;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const HERMES_HOST_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_HOST_DIRECTORY}/hermesc`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns the source map's paths, relative to the project root. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const sourcePaths = readSourcePaths(sourceMapPath);
  // A change in the path format would otherwise make the check below pass for any bundle.
  if (!sourcePaths.includes('index.js')) throw new Error(`${sourceMapPath} does not list index.js`);

  const developmentPaths = sourcePaths.filter((sourcePath) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => sourcePath.startsWith(`${directory}/`)),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${developmentPaths.join(', ')}`);
  }
}

function buildReleaseBundle(platform: string): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('npm', [
    ...['run', '--silent', 'expo', '--', 'export:embed'],
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    // The Gradle and Xcode builds also leave minification to the Hermes compiler.
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  assertNoDevelopmentSources(sourceMapPath);

  // -output-source-map moves debug information out of the bytecode, as the Gradle build does.
  const hermesFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(HERMES_COMPILER_PATH, [...hermesFlags, '-out', bytecodePath, bundlePath]);

  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: JavaScript ${formatSize(bundleBytes)}, bytecode ${formatSize(bytecodeBytes)}`,
  );
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds the limit of ${formatSize(MAX_BYTECODE_BYTES)}`);
  }
}

for (const platform of PLATFORMS) buildReleaseBundle(platform);
