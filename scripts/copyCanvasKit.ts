import { cpSync } from 'node:fs';
import path from 'node:path';

// The browser preview loads Skia's WebAssembly build from the development server's public files.
const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
cpSync(sourceDirectory, path.resolve(__dirname, '../dev/public/canvaskit'), { recursive: true });
