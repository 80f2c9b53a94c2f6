/** Renders every icon and launch image from the mark. Run `npx tsx scripts/generateIcons.ts`. */
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { accentColors } from '../src/styles/palette';

const MARK_PATH = 'src/assets/mark.svg';
/** The `fill` attribute of the mark's root element. */
const MARK_COLOR = '#FFFFFF';
const ICON_BACKGROUND_COLOR = accentColors.blue.light;
const LAUNCH_MARK_SIZE = 88;

const IOS_ASSET_DIRECTORY = 'ios/Wallflower/Images.xcassets';
const IOS_SCALES = [1, 2, 3];
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface MarkOptions {
  canvasSize: number;
  markSize: number;
  /** Pixels per unit of `canvasSize` and `markSize`. */
  scale?: number;
  color?: string;
  /** When set, the image has no alpha channel. */
  backgroundColor?: string;
}

async function renderMark(options: MarkOptions): Promise<Sharp> {
  const { canvasSize, markSize, scale = 1, color = MARK_COLOR, backgroundColor } = options;
  const svg = (await readFile(MARK_PATH, 'utf8')).replace(MARK_COLOR, color);
  const mark = await sharp(Buffer.from(svg))
    .resize(markSize * scale)
    .toBuffer();
  const width = canvasSize * scale;
  const image = sharp({
    create: { width, height: width, channels: 4, background: backgroundColor ?? 'transparent' },
  }).composite([{ input: mark }]);
  return backgroundColor ? image.removeAlpha() : image;
}

async function writeMark(outputPath: string, options: MarkOptions): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const image = await renderMark(options);
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeIosImages(): Promise<void> {
  await writeMark(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`, {
    canvasSize: 1024,
    markSize: 584,
    backgroundColor: ICON_BACKGROUND_COLOR,
  });
  for (const scale of IOS_SCALES) {
    for (const [scheme, color] of Object.entries(accentColors.blue)) {
      await writeMark(`${IOS_ASSET_DIRECTORY}/SplashScreenLogo.imageset/${scheme}@${scale}x.png`, {
        canvasSize: LAUNCH_MARK_SIZE,
        markSize: LAUNCH_MARK_SIZE,
        scale,
        color,
      });
    }
  }
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
  const getResourcePath = (type: string, name: string): string =>
    `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;

  await writeMark(getResourcePath('mipmap', 'ic_launcher'), {
    canvasSize: 48,
    markSize: 28,
    scale,
    backgroundColor: ICON_BACKGROUND_COLOR,
  });
  // The mark's diagonal must fit in the adaptive icon's safe zone, a circle of 66 dp.
  await writeMark(getResourcePath('mipmap', 'ic_launcher_foreground'), {
    canvasSize: 108,
    markSize: 36,
    scale,
  });

  const launchOptions = { canvasSize: 288, markSize: LAUNCH_MARK_SIZE, scale };
  await writeMark(getResourcePath('drawable', 'splashscreen_logo'), {
    ...launchOptions,
    color: accentColors.blue.light,
  });
  await writeMark(getResourcePath('drawable-night', 'splashscreen_logo'), {
    ...launchOptions,
    color: accentColors.blue.dark,
  });
}

async function generateIcons(): Promise<void> {
  await writeMark('src/assets/mark.png', { canvasSize: 256, markSize: 256 });
  await writeIosImages();
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidImages(density, scale);
  }
}

void generateIcons();
