import { createRandom } from './createRandom';
import { drawBird, drawCloud, drawForest, drawRidge, drawRipples, drawStars } from './scenery';
import {
  applyOpacity,
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawRadial,
  drawRect,
  drawSeries,
  fillPath,
  getCyclicColor,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

function drawNightTrain(): SvgImage {
  const arch = fillPath('M0 0H151V320H136L130 96a55 55 0 0 0-110 0L14 320H0Z', '#1b2250');
  const carriage = [
    drawRect(0, -58, 186, 50, '#b8404a', 8),
    drawRect(0, -62, 186, 11, '#e5d9d0', 5),
    drawSeries(6, (index) => drawRect(13 + index * 28, -44, 19, 17, '#ffe08a', 3)),
    [24, 46, 140, 162].map((x) => drawCircle(x, -7, 7, '#0e1330')),
    drawRect(184, -44, 10, 30, '#0e1330'),
  ];
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 520, ['#141c4a', '#41509b', '#c58fb0']),
    drawStars(1200, 300, 110),
    drawGlow(900, 140, 220, '#dfe4ff'),
    drawCircle(900, 140, 62, '#fff5d9'),
    drawCircle(880, 124, 13, '#efe0bd'),
    drawCircle(922, 162, 9, '#efe0bd'),
    drawRidge(320, 66, '#6168ac', 4),
    drawRidge(450, 50, '#4b5499', 17),
    drawGradient(0, 420, 1200, 255, ['#b9b4e600', '#b9b4e6d0']),
    drawSeries(8, (index) => drawAt(index * 150, 370, arch)),
    drawRect(0, 364, 1200, 12, '#2f3873'),
    drawSeries(4, (index) =>
      drawAt(index * 192 - 30, 364, [
        applyOpacity(0.3, drawGlow(93, -36, 110, '#ffd27a')),
        carriage,
      ]),
    ),
    drawAt(738, 364, [
      fillPath('M160-28L430-70V0H300Z', '#ffeaa030'),
      fillPath('M0-8V-62H120Q160-58 170-8Z', '#f0b445'),
      fillPath('M108-52H128Q144-48 150-34H108Z', '#1b2250'),
      drawRect(0, -26, 150, 7, '#b8404a'),
      strokePath('M20-50v14M34-50v14M48-50v14', '#a8762a', 4),
      [24, 48, 116, 140].map((x) => drawCircle(x, -7, 7, '#0e1330')),
      drawGlow(164, -24, 40, '#fff6cf'),
    ]),
    drawForest([0, 650], [480, 760], 170, '#0d1233'),
    drawForest([760, 760], [1200, 660], 180, '#0d1233'),
    fillPath('M0 610L300 675H900L1200 620V675H0Z', '#0d1233'),
  ]);
}

function drawTurbine(x: number, y: number, scale: number, degrees: number): Markup {
  const rotor = [
    drawRadial(3, fillPath('M-4 0L-5-30L-1-190Q18-60 14-36L4 0Z', '#fff')),
    drawCircle(0, 0, 12, '#dbe6ec'),
  ];
  return drawAt(
    x,
    y,
    [
      drawSeries(5, (index) =>
        drawRect(-22 + index * 3, 8 + index * 14, 44 - index * 6, 4, '#ffffff70', 2),
      ),
      fillPath('M-12 0L-6-310H6L12 0Z', '#eef4f6'),
      fillPath('M3 0L2-310H6L12 0Z', '#c3d4de'),
      drawRect(-14, -34, 28, 36, '#f4b72e'),
      drawRect(-22, -38, 44, 6, '#34466e'),
      drawAt(0, -310, rotor, 1, degrees),
    ],
    scale,
  );
}

function drawBoat(x: number, y: number, scale: number, color: string): Markup {
  return drawAt(
    x,
    y,
    [
      drawEllipse(0, 4, 100, 7, '#00000020'),
      strokePath('M24-30V-124L88-46M24-124L-44-78', '#27324f', 3),
      drawRect(-52, -74, 54, 46, '#fffaf0', 4),
      drawRect(-58, -80, 66, 9, '#27324f', 3),
      drawRect(-42, -63, 14, 15, '#4c88a8'),
      drawRect(-20, -63, 14, 15, '#4c88a8'),
      fillPath('M-86-36Q20-26 94-50Q84-12 62 2H-72Z', color),
      strokePath('M-84-34Q20-24 92-48', '#fffaf0', 6),
    ],
    scale,
  );
}

function drawWindFarm(): SvgImage {
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 470, ['#3f8fcb', '#8cc6e2', '#fbd9b4']),
    drawCloud(130, 250, 0.9, '#ffffff70'),
    drawCloud(980, 130, 1.2, '#ffffff70'),
    fillPath('M0 462Q90 400 190 432Q260 420 340 462Z', '#6f9bb0'),
    drawGradient(0, 460, 1200, 215, ['#3c9ab3', '#14567d']),
    drawRipples(470, 670, 50, '#ffffff40'),
    drawTurbine(1110, 476, 0.36, 50),
    drawTurbine(990, 486, 0.48, 10),
    drawTurbine(830, 502, 0.62, 85),
    drawTurbine(620, 530, 0.82, 40),
    drawTurbine(330, 580, 1.1, 15),
    drawBoat(930, 610, 0.7, '#d9493a'),
    drawBird(760, 130, 0.7, '#fff'),
  ]);
}

function drawHarbourHouses(): SvgImage {
  const getRandom = createRandom(6);
  const colors = [
    '#e9705c',
    '#f5c451',
    '#5aa9b5',
    '#f4a9b0',
    '#fff3dc',
    '#5f7fc0',
    '#8dbf8b',
    '#ee9447',
  ];
  const houses = drawSeries(8, (index) => {
    const height = getRandom(190, 250);
    const roof = index % 3 === 1 ? 'M-6 2L75-70L156 2Z' : 'M-4 2L16-48H134L154 2Z';
    return drawAt(index * 150, 430 - height, [
      drawRect(106, -70, 20, 60, '#9c5a48'),
      drawRect(0, 0, 150, height, getCyclicColor(colors, index)),
      fillPath(roof, '#3a4763'),
      drawRect(0, 2, 150, 9, '#00000020'),
      drawSeries(5, (windowIndex) =>
        drawAt(26 + (windowIndex % 2) * 66, 24 + Math.floor(windowIndex / 2) * (height / 3.3), [
          drawRect(-3, -3, 38, 42, '#fff', 2),
          drawRect(0, 0, 32, 36, '#3f5f80'),
          strokePath('M16 0V36M0 18H32', '#fff', 2.5),
        ]),
      ),
      drawRect(91, height - 54, 34, 54, getCyclicColor(colors, index + 5), 3),
    ]);
  });
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 400, ['#93cfea', '#e9f6f4']),
    drawCloud(220, 90, 0.8),
    fillPath('M0 230Q400 110 760 110T1200 60V430H0Z', '#9cc593'),
    houses,
    drawRect(0, 460, 1200, 215, '#2f86a0'),
    applyOpacity(0.3, drawAt(0, 900, houses, -1, 180)),
    drawRect(0, 430, 1200, 42, '#8b8480'),
    strokePath('M0 442H1200M-24 460H1200', '#a59d96', 11, '36 20'),
    drawRipples(480, 670, 50, '#ffffff50'),
    drawBoat(300, 590, 1.15, '#d9493a'),
    drawBoat(880, 620, -1.3, '#27426e'),
    drawBird(620, 60, 0.9, '#fff'),
  ]);
}

export const NEWS_IMAGES = {
  'night-train': drawNightTrain,
  'wind-farm': drawWindFarm,
  'harbour-houses': drawHarbourHouses,
};
