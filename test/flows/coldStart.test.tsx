import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { commentImageRenderer } from '../../src/services/device/commentImageRenderer';
import { LazyWebView } from '../../src/services/device/LazyWebView';
import { waitForMs } from '../../src/utils/waitForMs';
import { advanceTime, renderApp } from '../support/renderApp';
import { IMAGE_POST_TITLE } from '../support/sampleContent';

// Jest runs a module's factory at its first import, and replaces nothing until then.
function mockEvaluationGuard(packageName: string) {
  throw new Error(`${packageName} was evaluated during a cold start`);
}
jest.mock('@shopify/react-native-skia', () => mockEvaluationGuard('Skia'));
jest.mock('react-native-video', () => mockEvaluationGuard('react-native-video'));
jest.mock('react-native-webview', () => mockEvaluationGuard('react-native-webview'));

it('shows the feed without evaluating Skia, video or WebView code', async () => {
  await renderApp({
    followedNames: ['aww'],
    services: { commentImageRenderer, WebView: LazyWebView },
  });

  expect(screen.getByText(IMAGE_POST_TITLE)).toBeOnTheScreen();
});

it('keeps the launch screen until the stored data has loaded', async () => {
  const systemAppearance = { applyTheme: jest.fn(), hideLaunchScreen: jest.fn() };
  const storage = { ...createMemoryStorage(), getItem: () => waitForMs(10_000).then(() => null) };
  await renderApp({ services: { systemAppearance, storage } });
  expect(systemAppearance.hideLaunchScreen).not.toHaveBeenCalled();

  await advanceTime(10_000);

  expect(systemAppearance.hideLaunchScreen).toHaveBeenCalled();
});
