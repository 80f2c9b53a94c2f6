/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import { readFileSync } from 'node:fs';
import * as skiaModule from '@shopify/react-native-skia';
import sharp from 'sharp';
import type { CommentCard } from '../../types/commentImage';
import { renderCommentCard } from './renderCommentCard';

const fonts = ['400Regular/Inter_400Regular.ttf', '700Bold/Inter_700Bold.ttf'].map((fileName) =>
  skiaModule.Skia.Data.fromBytes(readFileSync(`node_modules/@expo-google-fonts/inter/${fileName}`)),
);
const comment = { author: 'bob', metadata: '5 points · 1h', text: 'One line' };
const colors = {
  background: '#102030',
  text: '#ffffff',
  secondaryText: '#00ff00',
  separator: '#ff00ff',
  accent: '#ff0000',
};
const card: CommentCard = {
  community: 'r/science',
  postTitle: 'A title',
  parent: null,
  comment,
  colors,
};

/** Renders with Skia and decodes with another library. Returns one array of colours per row. */
async function renderPixelRows(changes: Partial<CommentCard> = {}): Promise<string[][]> {
  const { base64 } = renderCommentCard(skiaModule, fonts, { ...card, ...changes });
  const { data, info } = await sharp(Buffer.from(base64, 'base64'))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = data
    .toString('hex')
    .match(/.{6}/g)
    .map((hex) => `#${hex}`);
  return Array.from({ length: info.height }, (_, y) =>
    pixels.slice(y * info.width, (y + 1) * info.width),
  );
}

it('renders the 400 pt card at twice its size', async () => {
  const rows = await renderPixelRows();

  // 170 pt: 48 of padding, 82 of text lines and 40 of gaps.
  expect([rows[0].length, rows.length]).toEqual([800, 340]);
});

it('grows by 50 pixels for each line of the comment', async () => {
  expect(await renderPixelRows({ comment: { ...comment, text: 'One\nTwo\nThree' } })).toHaveLength(
    440,
  );
});

it('draws with every colour of the card', async () => {
  const usedColors = [...new Set((await renderPixelRows()).flat())];

  expect(usedColors).toEqual(expect.arrayContaining(Object.values(colors)));
});

it('keeps a long word out of the margin', async () => {
  const rows = await renderPixelRows({ comment: { ...comment, text: 'w'.repeat(200) } });

  expect(new Set(rows.flatMap((row) => row.slice(-46)))).toEqual(new Set([colors.background]));
});

it.each([
  ['author', { comment: { ...comment, author: 'carol' } }],
  ['text', { comment: { ...comment, text: 'Other words' } }],
  ['post title', { postTitle: 'Another title' }],
  ['parent', { parent: comment }],
])('draws the %s', async (_field, changes) => {
  const isUnchanged = String(await renderPixelRows(changes)) === String(await renderPixelRows());

  expect(isUnchanged).toBe(false);
});

it('aligns right-to-left text to the right', async () => {
  const lastLineRows = (await renderPixelRows({ comment: { ...comment, text: 'שלום 123' } })).slice(
    -98,
  );

  expect(lastLineRows.flatMap((row) => row.slice(0, 400))).not.toContain(colors.text);
  expect(lastLineRows.flatMap((row) => row.slice(400))).toContain(colors.text);
});
