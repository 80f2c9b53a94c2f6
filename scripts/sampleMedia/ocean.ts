import { createRandom } from './createRandom';
import {
  applyClip,
  applyOpacity,
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawMirrored,
  drawRect,
  drawSeries,
  drawText,
  fillPath,
  getCyclicColor,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

const ZONE_HEIGHT = 580;
const HEADER_HEIGHT = 300;

function drawFish(x: number, y: number, scale: number, color: string): Markup {
  const body = fillPath('M-50 0C-20-34 34-36 62 0C34 32-20 32-50 0', color);
  return drawAt(
    x,
    y,
    [
      fillPath('M-42 0L-80-26Q-68 0-80 26ZM-18-18Q0-48 26-22ZM-8 20L-6 38L16 22Z', color),
      body,
      applyClip(body, [
        drawEllipse(6, 26, 60, 18, '#ffffff60'),
        strokePath('M-22-30q8 18 2 34M-4-30q8 18 2 34M14-30q8 18 2 34', '#00000020', 7),
      ]),
      drawCircle(40, -5, 6.5, '#fff'),
      drawCircle(41, -5, 3.8, '#14283c'),
    ],
    scale,
  );
}

function drawSunbeams(height: number): Markup {
  return drawSeries(5, (index) =>
    fillPath(`M${220 + index * 190} 0h${50 + (index % 2) * 40}l-120 ${height}h-170Z`, '#ffffff12'),
  );
}

function drawSeagrassMeadow(): SvgImage {
  const getRandom = createRandom(9);
  const drawGrass = (count: number, maxHeight: number, colors: string[]): Markup =>
    drawSeries(count, (index) => {
      const x = (index * 1240) / count + getRandom(-40, 0);
      const height = maxHeight * getRandom(0.5, 1) * (0.62 + Math.abs(x - 600) / 1000);
      const tiltOffset = getRandom(-30, 80);
      return drawAt(
        x,
        680,
        fillPath(
          `M-9 0C-30 ${-height * 0.4} ${tiltOffset - 30} ${-height * 0.7} ${tiltOffset} ${-height}C${tiltOffset} ${-height * 0.7} -2 ${-height * 0.4} 9 0Z`,
          getCyclicColor(colors, index),
        ),
      );
    });
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 675, ['#8fe0d8', '#2ba3b3', '#146a86']),
    drawSunbeams(675),
    fillPath(`M0 0V26${'q50 22 100 0t100 0'.repeat(6)}V0Z`, '#ffffff50'),
    drawSeries(26, (index) =>
      applyOpacity(
        0.4,
        drawFish(
          130 + index * 24 + getRandom(-20, 20),
          170 - Math.sin(index / 6) * 50 + getRandom(-46, 46),
          0.22,
          '#0f5f7d',
        ),
      ),
    ),
    drawGrass(110, 430, ['#2a9a96', '#31a59a']),
    drawGrass(80, 350, ['#3fae7c', '#68c486', '#2d9470']),
    drawFish(590, 320, 1.55, '#ff9248'),
    drawFish(350, 370, 0.85, '#ffd05a'),
    drawFish(900, 200, -0.8, '#f6f1de'),
    drawFish(1010, 260, -0.62, '#f6f1de'),
    drawFish(1040, 150, -0.5, '#f6f1de'),
    drawFish(820, 450, -0.9, '#f7706a'),
    drawGrass(60, 250, ['#14634f', '#1c7a58', '#0f5348']),
    drawSeries(24, () =>
      drawCircle(getRandom(0, 1200), getRandom(60, 480), getRandom(2, 7), '#ffffff60'),
    ),
    drawCircle(708, 288, 7, '#ffffffa0'),
    drawCircle(722, 254, 10, '#ffffffa0'),
  ]);
}

function drawSunlightAnimals(): Markup {
  const shell = fillPath('M-130 10C-110-100 80-110 120 0Q0 50-130 10', '#8a5a34');
  const turtle = [
    fillPath('M-100 10Q-170 30-180 70Q-110 70-70 24ZM60 0Q130 40 130 100Q70 70 30 20Z', '#5f9e68'),
    fillPath('M100-20Q150-66 200-44Q226-20 196-2Q150 10 100 20Z', '#8cc47e'),
    drawEllipse(-4, 14, 120, 30, '#f3e2a9'),
    shell,
    applyClip(
      shell,
      strokePath(
        'M-130-6Q0 30 120-16M-70 6L-56-40L-80-70M-56-40L0-50L50-38L64 0M0-50V12M0-50V-90M50-38L74-66',
        '#c79556',
        6,
      ),
    ),
    fillPath('M70 16C60 90 0 140-50 146Q-4 80 20 20Z', '#8cc47e'),
    drawCircle(182, -30, 6, '#14283c'),
  ];
  return [
    drawAt(440, 350, turtle, 1.1, -10),
    drawFish(130, 330, 0.55, '#ffd05a'),
    drawFish(100, 430, 0.45, '#ffd05a'),
    drawFish(690, 480, 0.6, '#ff9248'),
  ];
}

function drawTwilightAnimals(): Markup {
  const jellyfish = [
    drawGlow(0, 0, 170, '#ff9ed2'),
    drawSeries(7, (index) =>
      strokePath(
        `M${index * 20 - 60} 14q-18 40 0 76t0 ${60 + (index % 3) * 22}`,
        '#ffc4e4b0',
        index % 2 ? 8 : 3,
      ),
    ),
    fillPath(`M-88 14C-92-104 92-104 88 14${'q-22 22-44 0'.repeat(4)}`, '#f8a5d0'),
    strokePath('M-58-18Q-48-52-14-58', '#ffffffa0', 8),
  ];
  return [drawAt(540, 310, jellyfish, 1.15, 14), drawAt(230, 380, jellyfish, 0.7, -12)];
}

function drawMidnightAnimals(): Markup {
  return drawAt(440, 390, [
    drawGlow(-230, -90, 150, '#aefcff'),
    strokePath('M-40-110Q-150-220-226-104', '#6a6396', 7),
    drawCircle(-230, -90, 17, '#e6ffff'),
    fillPath('M130 0L240-70Q216 0 240 70ZM20-110L70-150L110-70Z', '#453f73'),
    fillPath('M-138-36L-20 14L-156 44Z', '#150f2c'),
    fillPath(
      'M-134-38l10 40l14-30l12 36l14-24l12 28l14-16ZM-150 48l6-42l18 36l12-32l14 26l14-22l12 20Z',
      '#f3f0e2',
    ),
    fillPath('M-140-36C-90-160 120-150 160 0C120 140-110 160-160 44L-24 12Z', '#5b5490'),
    fillPath('M40 20L110-4Q120 40 90 66Z', '#453f73'),
    drawCircle(-50, -56, 19, '#e6ffff'),
    drawCircle(-55, -58, 9, '#150f2c'),
  ]);
}

function drawAbyssAnimals(): Markup {
  return drawAt(
    400,
    380,
    [
      applyOpacity(0.4, drawGlow(0, 0, 230, '#ffb59a')),
      drawMirrored(drawAt(98, -92, drawEllipse(0, 0, 46, 26, '#ee8f7c'), 1, -32)),
      fillPath(
        'M-96-10C-116-170 116-170 96-10Q104 50 160 76Q130 112 92 88Q70 134 32 102Q0 142-32 102Q-70 134-92 88Q-130 112-160 76Q-104 50-96-10',
        '#f9b19a',
      ),
      drawMirrored([
        drawCircle(44, -12, 14, '#241a33'),
        drawCircle(48, -17, 4, '#fff'),
        drawEllipse(66, 16, 15, 8, '#ee8f7c'),
        strokePath('M26 56L32 96M66 50L90 84', '#ee8f7c', 5),
      ]),
    ],
    1.1,
    8,
  );
}

function drawTrenchAnimals(): Markup {
  return [
    fillPath(
      'M0 230L70 280L100 400L190 480L250 550H560L640 470L690 330L760 260L800 130V580H0Z',
      '#1a1d38',
    ),
    drawAt(420, 360, [
      applyOpacity(0.35, drawGlow(0, 0, 220, '#ffd9e2')),
      fillPath('M-50-50Q90-60 220 20Q90 60-40 44Z', '#f6d9e070'),
      fillPath(
        'M-150 0C-150-76-40-66 30-30Q120 0 210 18Q100 34 20 36C-60 66-150 60-150 0',
        '#f8dfe2',
      ),
      fillPath('M-66 20Q10 30 10 90Q-60 90-66 20', '#eab6c4'),
      drawCircle(-112, -10, 7, '#241a33'),
      strokePath('M-146 18q18 12 36 4', '#c48a9c', 4),
    ]),
  ];
}

const OCEAN_ZONES = [
  {
    name: 'Sunlight zone',
    depth: '0 to 200 m',
    fact: 'Turtles, reefs and nearly every fish you know',
    colors: ['#2aa9bd', '#1a7aa8'],
    drawAnimals: drawSunlightAnimals,
  },
  {
    name: 'Twilight zone',
    depth: '200 to 1,000 m',
    fact: 'Too dim for plants. Jellyfish rise to feed at night',
    colors: ['#1a6f9f', '#1a4480'],
    drawAnimals: drawTwilightAnimals,
  },
  {
    name: 'Midnight zone',
    depth: '1,000 to 4,000 m',
    fact: 'No sunlight at all, so the anglerfish brings a lamp',
    colors: ['#183a73', '#151f4d'],
    drawAnimals: drawMidnightAnimals,
  },
  {
    name: 'The abyss',
    depth: '4,000 to 6,000 m',
    fact: 'Just above freezing. Home of the dumbo octopus',
    colors: ['#121a43', '#0c102e'],
    drawAnimals: drawAbyssAnimals,
  },
  {
    name: 'The trenches',
    depth: '6,000 to 11,000 m',
    fact: 'Snailfish live deeper than any other fish',
    colors: ['#090c25', '#04050f'],
    drawAnimals: drawTrenchAnimals,
  },
];

function drawOceanZones(): SvgImage {
  const getRandom = createRandom(2);
  return createSvgImage(800, HEADER_HEIGHT + OCEAN_ZONES.length * ZONE_HEIGHT, [
    drawRect(0, 0, 800, HEADER_HEIGHT, '#fdf1d8'),
    drawCircle(690, 96, 50, '#ffc857'),
    drawText(48, 112, 'How deep does', 64, '#14385a'),
    drawText(48, 186, 'the ocean go?', 64, '#14385a'),
    fillPath('M580 262H690L672 292H596ZM630 254V170L580 254ZM638 254V186L682 254Z', '#d9493a'),
    fillPath(`M0 302V284${'q25 16 50 0t50 0'.repeat(8)}V302Z`, '#2aa9bd'),
    OCEAN_ZONES.map((zone, index) =>
      drawAt(0, HEADER_HEIGHT + index * ZONE_HEIGHT, [
        drawGradient(0, 0, 800, ZONE_HEIGHT, zone.colors),
        drawSeries(40, () =>
          drawCircle(getRandom(0, 800), getRandom(190, ZONE_HEIGHT), getRandom(1, 3), '#ffffff40'),
        ),
        zone.drawAnimals(),
        drawText(48, 62, zone.depth, 28, '#ffe29a'),
        drawText(48, 118, zone.name, 50, '#fff'),
        drawText(48, 164, zone.fact, 28, '#ffffffd8'),
      ]),
    ),
  ]);
}

export const OCEAN_IMAGES = {
  'seagrass-meadow': drawSeagrassMeadow,
  'ocean-zones': drawOceanZones,
};
