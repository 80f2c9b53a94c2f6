import { BackHandler } from 'react-native';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { loadCanvasKit } from './loadCanvasKit';
import { loadFonts } from './loadFonts';

/** Supplies from the browser what a phone's system supplies. */
export function connectBrowser({ services, setOnline, setForeground }: FakeDevice): void {
  void loadFonts();

  window.addEventListener('online', () => setOnline(true));
  window.addEventListener('offline', () => setOnline(false));
  document.addEventListener('visibilitychange', () => setForeground(!document.hidden));

  // A browser has no back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  const { renderPng } = services.commentImageRenderer;
  services.commentImageRenderer = {
    renderPng: (card) => loadCanvasKit().then(() => renderPng(card)),
  };
}
