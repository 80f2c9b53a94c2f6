// Draws the sample forum's media. Run `npx tsx scripts/generateSampleMedia.ts` with ffmpeg on PATH.
import path from 'node:path';
import sharp from 'sharp';
import { ANIMAL_PICTURES } from './sampleMedia/animals';
import { BOOK_PICTURES } from './sampleMedia/books';
import { CAT_PICTURES, KITTEN_ANIMATION } from './sampleMedia/cats';
import { COMPUTING_PICTURES } from './sampleMedia/computing';
import { DUCKLINGS_ANIMATION } from './sampleMedia/ducklings';
import { writeGif, writeWebm, writeWebp } from './sampleMedia/encoders';
import { FOOD_PICTURES } from './sampleMedia/food';
import { GARDEN_PICTURES } from './sampleMedia/garden';
import { ICON_PICTURES } from './sampleMedia/icons';
import { LANDSCAPE_PICTURES } from './sampleMedia/landscapes';
import { NEWS_PICTURES } from './sampleMedia/news';
import { OCEAN_PICTURES } from './sampleMedia/ocean';
import { PENDULUM_ANIMATION } from './sampleMedia/pendulums';
import { MOON_ANIMATION, SPACE_PICTURES } from './sampleMedia/space';
import { FONT_FAMILY, type SvgImage } from './sampleMedia/svg';
import { writeMediaIndex } from './sampleMedia/writeMediaIndex';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dev/sampleForum/media');

const PICTURES = {
  ...ANIMAL_PICTURES,
  ...BOOK_PICTURES,
  ...CAT_PICTURES,
  ...COMPUTING_PICTURES,
  ...FOOD_PICTURES,
  ...GARDEN_PICTURES,
  ...ICON_PICTURES,
  ...LANDSCAPE_PICTURES,
  ...NEWS_PICTURES,
  ...OCEAN_PICTURES,
  ...SPACE_PICTURES,
};

const ANIMATIONS = {
  'ducklings.webm': DUCKLINGS_ANIMATION,
  'kitten-crumpet.gif': KITTEN_ANIMATION,
  'moon-phases.gif': MOON_ANIMATION,
  'pendulum-wave.gif': PENDULUM_ANIMATION,
};

/** Rendering text with `fontfile` also makes that font available to later SVG input. */
async function registerFont(): Promise<void> {
  const fontfile = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  await sharp({ text: { text: FONT_FAMILY, font: FONT_FAMILY, fontfile } })
    .png()
    .toBuffer();
}

async function generateSampleMedia(): Promise<void> {
  const picturesByFileName = new Map<string, SvgImage>();

  async function writeStill(baseName: string, picture: SvgImage): Promise<void> {
    const fileName = `${baseName}.webp`;
    await writeWebp(picture, path.join(OUTPUT_DIRECTORY, fileName));
    picturesByFileName.set(fileName, picture);
  }

  await registerFont();
  for (const [baseName, drawPicture] of Object.entries(PICTURES)) {
    await writeStill(baseName, drawPicture());
  }
  for (const [fileName, animation] of Object.entries(ANIMATIONS)) {
    const writeAnimation = fileName.endsWith('.gif') ? writeGif : writeWebm;
    const firstFrame = animation.drawFrame(0);
    await writeAnimation(animation, path.join(OUTPUT_DIRECTORY, fileName));
    picturesByFileName.set(fileName, firstFrame);
    await writeStill(path.parse(fileName).name, firstFrame);
  }
  await writeMediaIndex(picturesByFileName, OUTPUT_DIRECTORY);
}

void generateSampleMedia();
