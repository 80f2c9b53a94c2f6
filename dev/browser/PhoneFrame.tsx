import type { CSSProperties, ReactNode } from 'react';

const FRAME_STYLE: CSSProperties = {
  width: 390,
  height: 'min(844px, 100% - 32px)',
  margin: 'auto',
  border: '1px solid #8B98A555',
  borderRadius: 24,
};

/** True in a wide window with a mouse. Device emulation gets the whole viewport. */
export function isDesktopWindow(): boolean {
  return window.matchMedia(
    '(pointer: fine) and (min-width: 500px), (pointer: none) and (min-width: 500px)',
  ).matches;
}

/** Shows this page again in a frame, so that the app measures a window of phone size. */
export function PhoneFrame(): ReactNode {
  return <iframe title="Wallflower" src={window.location.href} style={FRAME_STYLE} />;
}
