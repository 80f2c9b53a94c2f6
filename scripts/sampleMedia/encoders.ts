import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import type { Animation, SvgImage } from './svg';

const GIF_FILTER =
  'split[frames][copy];[copy]palettegen=max_colors=48[palette];[frames][palette]paletteuse=dither=none';
/** A quiet chime: one decaying note a second, cycling through four harmonics of 110 Hz. */
const AUDIO_SOURCE =
  "aevalsrc='0.12*sin(2*PI*110*(3+mod(floor(t),4))*t)*exp(-5*mod(t,1))*min(1,60*mod(t,1))':s=48000";

async function encodeAnimation(animation: Animation, outputArguments: string[]): Promise<void> {
  const frameCount = animation.durationSeconds * animation.framesPerSecond;
  const frames: Buffer[] = [];
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    const { svg } = animation.drawFrame(frameIndex / frameCount);
    frames.push(await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer());
  }
  const inputArguments =
    `-v error -y -f image2pipe -framerate ${animation.framesPerSecond} -i -`.split(' ');
  execFileSync('ffmpeg', [...inputArguments, ...outputArguments], { input: Buffer.concat(frames) });
}

export async function writeWebp(image: SvgImage, filePath: string): Promise<void> {
  await sharp(Buffer.from(image.svg)).webp({ quality: 86, smartSubsample: true }).toFile(filePath);
}

export function writeGif(animation: Animation, filePath: string): Promise<void> {
  return encodeAnimation(animation, ['-filter_complex', GIF_FILTER, filePath]);
}

export function writeWebm(animation: Animation, filePath: string): Promise<void> {
  const audioArguments = ['-f', 'lavfi', '-i', `${AUDIO_SOURCE}:d=${animation.durationSeconds}`];
  const codecArguments =
    '-c:v libvpx-vp9 -crf 38 -b:v 0 -cpu-used 4 -pix_fmt yuv420p -c:a libopus -b:a 32k -fflags +bitexact'.split(
      ' ',
    );
  return encodeAnimation(animation, [...audioArguments, ...codecArguments, filePath]);
}
