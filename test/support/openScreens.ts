import { createPickedFile } from '../../dev/fakes/createFakeDevice';
import type { Thing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from './createCannedForum';
import { type AppOptions, emitEvent, renderApp } from './renderApp';
import { openImportScreen, pressButton, pressText } from './userActions';

export async function openAppUrl(path: string, options?: AppOptions) {
  const device = await renderApp(options);
  await emitEvent(() => device.receiveUrl(`wallflower://${path}`));
  return device;
}

export function openSamplePost(postId: string, options?: AppOptions) {
  return openAppUrl(`comments/${postId}`, options);
}

export async function openCannedThread(comments: Thing[], options?: AppOptions) {
  const device = await renderApp({ forum: createCannedForum({ comments }), ...options });
  await pressText('Post p1');
  return device;
}

export async function importFile(content: string | Uint8Array, options?: AppOptions) {
  await renderApp({
    ...options,
    services: { filePicker: { pickFile: async () => createPickedFile(content) } },
  });
  await openImportScreen();
  await pressButton('Choose a file');
}
