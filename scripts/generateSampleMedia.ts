// Draws the sample forum's media. Run `npx tsx scripts/generateSampleMedia.ts` with ffmpeg on PATH.
import path from 'node:path';
import sharp from 'sharp';
import { ANIMAL_IMAGES } from './sampleMedia/animals';
import { BOOK_IMAGES } from './sampleMedia/books';
import { CAT_IMAGES, KITTEN_ANIMATION } from './sampleMedia/cats';
import { COMPUTING_IMAGES } from './sampleMedia/computing';
import { DUCKLINGS_ANIMATION } from './sampleMedia/ducklings';
import { writeGif, writeWebm, writeWebp } from './sampleMedia/encoders';
import { FOOD_IMAGES } from './sampleMedia/food';
import { GARDEN_IMAGES } from './sampleMedia/garden';
import { ICON_IMAGES } from './sampleMedia/icons';
import { LANDSCAPE_IMAGES } from './sampleMedia/landscapes';
import { NEWS_IMAGES } from './sampleMedia/news';
import { OCEAN_IMAGES } from './sampleMedia/ocean';
import { PENDULUM_ANIMATION } from './sampleMedia/pendulums';
import { MOON_ANIMATION, SPACE_IMAGES } from './sampleMedia/space';
import { FONT_FAMILY, type SvgImage } from './sampleMedia/svg';
import { writeMediaIndex } from './sampleMedia/writeMediaIndex';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dev/sampleForum/media');

const IMAGES = {
  ...ANIMAL_IMAGES,
  ...BOOK_IMAGES,
  ...CAT_IMAGES,
  ...COMPUTING_IMAGES,
  ...FOOD_IMAGES,
  ...GARDEN_IMAGES,
  ...ICON_IMAGES,
  ...LANDSCAPE_IMAGES,
  ...NEWS_IMAGES,
  ...OCEAN_IMAGES,
  ...SPACE_IMAGES,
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
  const imagesByFileName = new Map<string, SvgImage>();

  async function writeImage(baseName: string, image: SvgImage): Promise<void> {
    const fileName = `${baseName}.webp`;
    await writeWebp(image, path.join(OUTPUT_DIRECTORY, fileName));
    imagesByFileName.set(fileName, image);
  }

  await registerFont();
  for (const [baseName, drawImage] of Object.entries(IMAGES)) {
    await writeImage(baseName, drawImage());
  }
  for (const [fileName, animation] of Object.entries(ANIMATIONS)) {
    const writeAnimation = fileName.endsWith('.gif') ? writeGif : writeWebm;
    const firstFrame = animation.drawFrame(0);
    await writeAnimation(animation, path.join(OUTPUT_DIRECTORY, fileName));
    imagesByFileName.set(fileName, firstFrame);
    await writeImage(path.parse(fileName).name, firstFrame);
  }
  await writeMediaIndex(imagesByFileName, OUTPUT_DIRECTORY);
}

void generateSampleMedia();
