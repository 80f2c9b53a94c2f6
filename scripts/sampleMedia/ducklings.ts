import { createRandom } from './createRandom';
import { drawCloud, drawLeaf } from './scenery';
import {
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGradient,
  drawRect,
  drawSeries,
  fillPath,
  FULL_TURN_RADIANS,
  strokePath,
  type Animation,
  type Markup,
  type SvgImage,
} from './svg';

const WIDTH = 960;
const HEIGHT = 540;

const WAKE = [
  drawEllipse(-6, 6, 62, 8, '#1f6f8040'),
  strokePath('M-84 6H-30M-60 16H44', '#ffffff90', 3),
];
const DUCKLING = [
  WAKE,
  fillPath('M-52-42Q-30-30-4-38C50-44 52 8 14 8H-14Q-50 4-52-42', '#ffd84d'),
  fillPath('M44-62Q72-60 70-52Q58-44 42-48Z', '#f08a2c'),
  drawCircle(24, -56, 26, '#ffe06a'),
  strokePath('M18-80l-6-9M24-81v-10', '#ffe06a', 4),
  drawCircle(34, -61, 4, '#2b2230'),
  drawCircle(26, -47, 6, '#ffb56a'),
  fillPath('M-28-24Q0-32 12-16Q-10 4-28-24', '#efb92e'),
];
const MOTHER_DUCK = [
  drawAt(0, -4, WAKE, 2),
  fillPath(
    'M-136-92Q-80-66-10-78Q36-82 34-120C10-200 124-210 118-144Q114-122 96-108C140-50 110 10 50 10H-40Q-124 0-136-92',
    '#fffaf0',
  ),
  fillPath('M112-164Q134-152 164-150Q164-130 108-134Z', '#f08a2c'),
  drawCircle(92, -164, 6, '#2b2230'),
  fillPath('M-88-56Q-10-76 44-48C30 0-60 0-88-56', '#e9dfcd'),
];

/** Draws two copies of a `WIDTH`-wide tile that scroll left by one tile per loop. */
function drawScrolling(progress: number, tile: Markup): Markup {
  return [drawAt(-progress * WIDTH, 0, tile), drawAt((1 - progress) * WIDTH, 0, tile)];
}

function drawDucklingsFrame(progress: number): SvgImage {
  const getRandom = createRandom(7);
  const getWave = (cycleCount: number, phase: number): number =>
    Math.sin(progress * cycleCount * FULL_TURN_RADIANS + phase);
  const reeds = drawSeries(36, (index) =>
    drawAt(
      20 + index * 26,
      204,
      [
        fillPath('M-5 0Q-10-70-24-110Q4-70 5 0Q10-60 26-90Q16-40 12 0Z', '#4a9463'),
        index % 3 === 0
          ? [strokePath('M0 0V-140', '#3b7a55', 3), drawRect(-6, -134, 12, 40, '#7a4630', 6)]
          : [],
      ],
      getRandom(0.6, 1.1),
      getRandom(-6, 6),
    ),
  );
  const lilyPads = drawSeries(5, (index) =>
    drawAt(
      90 + index * 190,
      index % 2 ? 240 : 490,
      [
        fillPath('M0 0L50-9A58 18 0 1 0 56 5Z', '#5fb072'),
        index % 4 === 0
          ? [-60, 60, -30, 30, 0].map((degrees) => drawLeaf(-10, 0, 38, degrees, '#f9b9c8'))
          : [],
      ],
      index % 2 ? 0.7 : 1.2,
    ),
  );
  // The last duckling falls behind for 80% of the loop, then catches up.
  const lagFraction = progress < 0.8 ? progress / 0.8 : (1 - progress) / 0.2;
  const lagDistance = 75 * (1 - Math.cos(lagFraction * Math.PI));
  return createSvgImage(WIDTH, HEIGHT, [
    drawRect(0, 0, WIDTH, 200, '#d5eef0'),
    drawCloud(760, 70, 0.6),
    drawSeries(9, (index) => drawCircle(index * 125, 190, getRandom(70, 125), '#a9d3a0')),
    drawGradient(0, 200, WIDTH, 340, ['#86cfcb', '#3c9bb0']),
    drawScrolling(progress, [
      reeds,
      drawSeries(22, () =>
        drawRect(getRandom(0, 860), getRandom(215, 530), getRandom(30, 100), 3, '#ffffff50', 2),
      ),
      lilyPads,
    ]),
    drawAt(750, 380 + 3 * getWave(4, 0), MOTHER_DUCK, 1, getWave(4, 1)),
    [545, 435, 325, 215 - lagDistance].map((x, index) =>
      drawAt(
        x,
        392 + 3 * getWave(8, index * 2),
        DUCKLING,
        index === 3 ? 0.72 : 0.85,
        4 * getWave(8, index),
      ),
    ),
  ]);
}

export const DUCKLINGS_ANIMATION: Animation = {
  durationSeconds: 8,
  framesPerSecond: 24,
  drawFrame: drawDucklingsFrame,
};
