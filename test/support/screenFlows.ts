import { createPickedFile } from '../../dev/fakes/createFakeDevice';
import type { Thing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from './createCannedForum';
import { type AppOptions, emitEvent, renderApp } from './renderApp';
import { enterText, openTab, pressButton, pressText } from './userActions';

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

export async function submitMuteRule(list: RegExp, fieldLabel: string, value: string) {
  await openTab('Settings');
  await pressButton(list);
  await enterText(fieldLabel, value);
  await pressButton('Add');
}

export async function returnToFeed() {
  await pressButton('Back');
  await openTab('Feed');
}

export async function openImportScreen() {
  await openTab('Communities');
  await pressButton('Import');
}

export async function submitAddField(text: string, buttonName = 'Add') {
  await openTab('Communities');
  await pressButton('Add');
  await enterText('Name or Reddit link', text);
  await pressButton(buttonName);
}
