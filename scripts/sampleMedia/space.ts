import { drawForest, drawPine, drawRidge, drawStars } from './scenery';
import {
  applyClip,
  applyOpacity,
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawRect,
  drawSeries,
  fillPath,
  FULL_TURN_RADIANS,
  getCyclicColor,
  type Animation,
  type Markup,
  type SvgImage,
} from './svg';

function drawRing(innerRadius: number, outerRadius: number, color: string): Markup {
  const getOutline = (radius: number, sweep: number): string =>
    `M${-radius} 0a${radius} ${radius * 0.27} 0 1 ${sweep} ${2 * radius} 0a${radius} ${radius * 0.27} 0 1 ${sweep} ${-2 * radius} 0Z`;
  return fillPath(getOutline(outerRadius, 0) + getOutline(innerRadius, 1), color);
}

function drawSaturn(): SvgImage {
  const globe = drawEllipse(0, 0, 220, 204, '#c9a172');
  const rings = [
    drawRing(270, 325, '#66565c'),
    drawRing(325, 380, '#e3c697'),
    drawRing(379, 425, '#f6e3b9'),
    drawRing(440, 486, '#cdb08a'),
    drawRing(490, 500, '#a88f78'),
  ];
  const bandColors = [
    '#dcb47c',
    '#ebc98f',
    '#d9a066',
    '#f3d9a4',
    '#f9e7bd',
    '#e6b877',
    '#f0d097',
    '#cf9a66',
  ];
  const bands = drawSeries(11, (index) =>
    fillPath(`M-230 ${index * 36 - 206}q230 90 460 0V220H-230Z`, getCyclicColor(bandColors, index)),
  );
  return createSvgImage(1200, 800, [
    drawGradient(0, 0, 1200, 800, ['#0e1233', '#232057']),
    applyOpacity(0.5, [drawGlow(200, 680, 480, '#7a4fb0'), drawGlow(1040, 120, 420, '#2f7fb0')]),
    drawStars(1200, 800, 240),
    drawAt(
      600,
      400,
      [
        rings,
        globe,
        applyClip(globe, [
          bands,
          fillPath('M60-220C230-100 200 140-40 220H240V-220Z', '#1d164860'),
        ]),
        applyClip(drawRect(-230, 0, 460, 200, '#000'), rings),
      ],
      1,
      -19,
    ),
    drawCircle(1010, 640, 17, '#e9a857'),
    drawCircle(190, 180, 9, '#d9deee'),
  ]);
}

function drawObservatoryComet(): SvgImage {
  const tail = drawSeries(9, (index) =>
    fillPath(
      `M0-7Q300 ${-20 - index * 4} ${420 + index * 46} ${-20 - index * 9}Q${380 + index * 30} ${20 + index * 8} 0 7Z`,
      '#c8f3ff1c',
    ),
  );
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 600, ['#0d1640', '#22407e', '#5c79ad', '#f3b48e']),
    drawStars(1200, 420, 150),
    drawAt(560, 300, [tail, drawGlow(0, 0, 60, '#c8fff0'), drawCircle(0, 0, 10, '#fff')], 1, -20),
    drawRidge(560, 30, '#4a4f86', 7),
    fillPath('M0 530Q280 450 560 560T1200 620V675H0Z', '#141a3c'),
    drawForest([860, 694], [1200, 680], 140, '#141a3c'),
    drawAt(270, 510, [
      drawRect(-92, -90, 184, 96, '#aeb6d8'),
      drawRect(-92, -90, 56, 96, '#8991bd'),
      fillPath('M-100-90a100 100 0 0 1 200 0Z', '#e6e9f7'),
      fillPath('M-100-90A100 100 0 0 1 0-190Q-50-160-48-90Z', '#b9c0e0'),
      fillPath('M8-190Q40-150 38-90H74Q74-150 40-182Z', '#1c2350'),
      drawAt(
        52,
        -130,
        [drawRect(0, -12, 74, 24, '#f0b445', 3), drawRect(66, -15, 14, 30, '#fff3d6', 3)],
        1,
        -22,
      ),
      drawRect(-106, -96, 212, 12, '#5d6597', 4),
      drawGlow(14, -24, 90, '#ffc766'),
      drawRect(-4, -52, 36, 58, '#ffd885', 4),
    ]),
    drawPine(70, 530, 150, '#141a3c'),
  ]);
}

function drawAurora(): SvgImage {
  const drawCurtain = (baseY: number, phase: number, color: string): Markup =>
    drawSeries(250, (index) => {
      const bottomY =
        baseY - index * 1.1 + 80 * Math.sin(index / 26 + phase) + 22 * Math.sin(index / 9);
      const height = 330 + 50 * Math.sin(index / 5 + phase) + 26 * Math.sin(index * 1.3);
      return drawGradient(index * 4, bottomY - height, 4, height, [
        '#a05fe000',
        '#8a6fe024',
        `${color}38`,
        `${color}68`,
        `${color}b8`,
        `${color}00`,
      ]);
    });
  return createSvgImage(1000, 1200, [
    drawGradient(0, 0, 1000, 1000, ['#090f2e', '#10294f', '#1c6470']),
    drawStars(1000, 850, 200),
    drawCurtain(540, 2, '#3fe0c0'),
    drawCurtain(820, 0, '#6dffa6'),
    drawRidge(880, 70, '#1b3f5c', 5),
    drawRidge(960, 36, '#122c47', 11),
    drawForest([0, 1050], [1000, 1060], 110, '#0a1a30'),
    fillPath('M0 1040Q400 990 1000 1050V1200H0Z', '#76aebb'),
    fillPath('M0 1150Q500 1060 1000 1140V1200H0Z', '#5990a8'),
    drawAt(620, 1060, [
      drawGlow(0, -20, 150, '#ffc766'),
      drawRect(-70, -66, 140, 68, '#7a2f35'),
      drawRect(30, -130, 18, 40, '#2a2038'),
      fillPath('M-86-62L-52-114H52L86-62Z', '#d5efee'),
      drawRect(-48, -46, 30, 26, '#ffd885'),
      drawRect(14, -46, 28, 48, '#ffd885'),
    ]),
    drawPine(90, 1190, 400, '#071426'),
    drawPine(220, 1170, 240, '#071426'),
    drawPine(930, 1180, 300, '#071426'),
  ]);
}

function drawMoonFrame(progress: number): SvgImage {
  const radius = 170;
  // The offset makes the first frame, which is also the preview, a gibbous moon.
  const phase = (progress + 0.35) % 1;
  const terminatorRadius = radius * Math.cos(phase * FULL_TURN_RADIANS);
  const litArea = fillPath(
    `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${Math.abs(terminatorRadius)} ${radius} 0 0 ${terminatorRadius > 0 ? 0 : 1} 0 ${-radius}`,
    '#f7efd8',
  );
  const craters: [x: number, y: number, radius: number][] = [
    [118, -48, 20],
    [-14, 122, 15],
    [52, 96, 10],
    [-70, 104, 8],
    [96, 84, 13],
    [10, -136, 9],
    [14, 50, 7],
  ];
  return createSvgImage(640, 480, [
    drawRect(0, 0, 640, 480, '#111739'),
    drawStars(640, 480, 70),
    drawAt(320, 240, [
      drawCircle(0, 0, radius, '#252d58'),
      drawAt(0, 0, litArea, phase < 0.5 ? 1 : -1),
      applyOpacity(0.16, [
        fillPath(
          'M-130-50C-120-110-50-130-24-96S-40-40-30-10S-20 60-60 62S-90 20-116 14S-138-20-130-50M10-90C40-116 76-90 70-56C110-30 116 30 86 34S60 0 36-12S-10-60 10-90',
          '#111739',
        ),
        craters.map((crater) => drawCircle(...crater, '#111739')),
      ]),
    ]),
  ]);
}

export const SPACE_IMAGES = {
  saturn: drawSaturn,
  'observatory-comet': drawObservatoryComet,
  aurora: drawAurora,
};

export const MOON_ANIMATION: Animation = {
  durationSeconds: 4,
  framesPerSecond: 12.5,
  drawFrame: drawMoonFrame,
};
