import {
  createSvgImage,
  drawAt,
  drawCircle,
  drawRect,
  drawSeries,
  drawText,
  FULL_TURN_RADIANS,
  strokePath,
  type Animation,
  type SvgImage,
} from './svg';

const PENDULUM_COUNT = 12;
/** Swings of the longest pendulum in one loop. Each shorter pendulum makes one more. */
const BASE_SWING_COUNT = 5;

function drawPendulumFrame(progress: number): SvgImage {
  const pendulums = drawSeries(PENDULUM_COUNT, (index) => {
    // The offset makes the first frame, which is also the preview, a full wave.
    const swingCount = (progress + 0.09) * (BASE_SWING_COUNT + index);
    const displacement = 120 * Math.cos(swingCount * FULL_TURN_RADIANS);
    const color = `hsl(${index * 22}, 80%, 68%)`;
    return drawAt(56 + index * 48, 236, [
      drawRect(-1, -120, 2, 240, '#272e58'),
      strokePath(`M0 0V${displacement}`, color, 2),
      drawCircle(0, displacement, 15, color),
    ]);
  });
  return createSvgImage(640, 420, [
    drawRect(0, 0, 640, 420, '#171d3f'),
    drawText(36, 60, 'A pendulum wave, seen from above', 24, '#e6e9f7'),
    pendulums,
    drawRect(30, 233, 580, 6, '#aab2d4', 3),
  ]);
}

export const PENDULUM_ANIMATION: Animation = {
  durationSeconds: 12,
  framesPerSecond: 20,
  drawFrame: drawPendulumFrame,
};
