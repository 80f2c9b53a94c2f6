declare function CanvasKitInit(): Promise<unknown>;

let loadPromise: Promise<void> | undefined;

async function loadScriptAndInitialise(): Promise<void> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), {
        src: '/canvaskit/canvaskit.js',
        onload,
        onerror,
      }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}

/** Loads Skia's WebAssembly build once. Importing its loader would break the iOS debug bundle. */
export function loadCanvasKit(): Promise<void> {
  loadPromise ??= loadScriptAndInitialise();
  return loadPromise;
}
