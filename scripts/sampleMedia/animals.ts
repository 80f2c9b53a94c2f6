import { createRandom } from './createRandom';
import {
  drawCloud,
  drawDaisy,
  drawForest,
  drawRidge,
  drawSprig,
  drawStars,
  drawTulip,
} from './scenery';
import {
  applyClip,
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawMirrored,
  drawRadial,
  drawRect,
  drawSeries,
  fillPath,
  getCyclicColor,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

const INK = '#2b2230';
const CREAM = '#fff4e0';

function drawSleepingFox(): SvgImage {
  const getRandom = createRandom(4);
  const head = drawMirrored([
    fillPath('M30-84Q76-170 128-186Q152-110 122-30Z', '#e8772e'),
    fillPath('M62-84Q88-134 116-148Q128-104 112-60Z', '#5a2f2a'),
    fillPath('M-1-100C80-100 128-56 142 4L166 34Q90 96 22 136H-1Z', CREAM),
    fillPath('M-1-100C80-100 128-56 146 10C80-6 36 50 20 128H-1Z', '#f28a3a'),
    strokePath('M52 44q26 16 48-8', INK, 7),
  ]);
  return createSvgImage(1000, 1000, [
    drawGradient(0, 0, 1000, 1000, ['#2f6358', '#1b423f']),
    drawGlow(500, 480, 520, '#c9d98a'),
    drawSeries(11, (index) =>
      drawSprig(
        index * 100,
        620,
        getRandom(380, 560),
        getRandom(-16, 16),
        getCyclicColor(['#3b7a62', '#4a8c68'], index),
      ),
    ),
    [90, 210, 780, 910].map((x, index) =>
      drawTulip(
        x,
        660,
        1.2 + (index % 2) * 0.2,
        (x - 500) / 50,
        getCyclicColor(['#f4a9b0', '#f5c451'], index),
      ),
    ),
    fillPath('M0 660Q500 580 1000 660V1000H0Z', '#3d2f2e'),
    drawEllipse(510, 800, 380, 60, '#00000030'),
    fillPath(
      'M220 680C200 470 400 380 570 390C760 400 860 530 840 680Q800 790 520 790Q260 790 220 680',
      '#e06f2a',
    ),
    strokePath('M600 560C660 490 770 530 780 620', '#c55a22', 10),
    drawAt(350, 610, [head, drawEllipse(0, 130, 24, 17, INK)], 1.05, -14),
    fillPath(
      'M836 600C900 800 720 890 520 876Q340 866 240 780Q380 790 500 736C620 680 780 740 836 600',
      '#f28a3a',
    ),
    fillPath(
      'M240 780Q360 788 450 756L432 788L484 796L446 822L492 846L450 868Q320 846 240 780',
      CREAM,
    ),
    drawTulip(900, 900, 0.8, -98, '#f4a9b0'),
    [20, 130, 980].map((x) => drawSprig(x, 1030, 280, (500 - x) / 24, '#5aa06e')),
    drawDaisy(230, 930, 0.7),
    drawDaisy(90, 740, 0.55),
    drawDaisy(930, 730, 0.6),
  ]);
}

function drawDogRaincoat(): SvgImage {
  const getRandom = createRandom(8);
  const fur = '#c9854a';
  const head = [
    drawEllipse(0, 0, 140, 136, fur),
    drawMirrored(fillPath('M104-84C190-80 226 60 196 130C150 170 112 90 116 20Z', '#7a4630')),
    fillPath(
      'M-14-110H14Q18-10 60 30C110 80 70 140 0 140C-70 140-110 80-60 30Q-18-10-14-110',
      CREAM,
    ),
    [-62, 62].map((x) => [drawCircle(x, -8, 21, INK), drawCircle(x + 7, -15, 7, '#fff')]),
    fillPath('M-26 92H26V128a26 28 0 0 1-52 0Z', '#ee7f86'),
    strokePath('M0 100V130', '#d05f6b', 4),
    drawMirrored([
      fillPath('M0 60V80C10 108 48 106 58 78Z', CREAM),
      strokePath('M0 60V80C10 108 48 106 58 78', INK, 6),
    ]),
    fillPath('M-34 36Q0 20 34 36Q34 64 0 72Q-34 64-34 36', INK),
    drawEllipse(-8, 38, 12, 5, '#ffffff60'),
    fillPath('M-116-90C-110-220 110-220 116-90Z', '#ffcb32'),
    fillPath('M-196-48Q-150-126 0-126Q150-126 196-48Q0-92-196-48', '#f0ac1c'),
  ];
  return createSvgImage(1000, 1000, [
    drawGradient(0, 0, 1000, 780, ['#5f8fae', '#a9c9d4']),
    drawCloud(170, 190, 1.4, '#ffffff38'),
    drawCloud(850, 280, 1.2, '#ffffff38'),
    drawSeries(8, (index) => drawCircle(index * 150, 760, getRandom(100, 160), '#5c9088')),
    drawRect(0, 770, 1000, 230, '#566b80'),
    drawEllipse(500, 895, 400, 66, '#8db4c8'),
    drawEllipse(500, 915, 170, 28, '#ffcb3250'),
    strokePath('M170 890a50 12 0 1 0 1 0M800 890a40 10 0 1 0 1 0', '#ffffff90', 3),
    drawAt(500, 880, [
      strokePath('M150-60Q260-80 268-200', fur, 36),
      strokePath('M266-184L268-204', CREAM, 36),
      strokePath('M310-220q18 30 8 64M338-226q20 36 10 76', '#ffffff90', 5),
      drawMirrored([
        drawEllipse(124, -66, 68, 68, '#b0703c'),
        drawEllipse(156, -10, 52, 22, CREAM),
      ]),
      drawRect(-90, -160, 180, 140, '#9a5f36'),
      drawMirrored([
        drawRect(22, -170, 68, 166, fur, 26),
        drawEllipse(58, -4, 46, 25, CREAM),
        strokePath('M46 2v14M70 2v14', '#00000028', 4),
      ]),
      fillPath('M-104-390Q-170-260-186-120Q0-70 186-120Q170-260 104-390Z', '#ffcb32'),
      strokePath('M0-330V-98', '#e19c14', 5),
      drawMirrored([
        fillPath('M0-320L112-392L134-330L56-276Z', '#f0ac1c'),
        drawAt(104, -190, drawRect(-32, 0, 64, 18, '#e19c14', 6), 1, -10),
      ]),
      [-250, -196, -142].map((y) => drawCircle(22, y, 10, '#34466e')),
      drawAt(0, -480, head, 1.1, -7),
    ]),
    drawSeries(80, () =>
      strokePath(`M${getRandom(0, 1020)} ${getRandom(-20, 860)}l-8 34`, '#ffffff58', 3.5),
    ),
  ]);
}

function drawOwlBox(): SvgImage {
  const getRandom = createRandom(5);
  const face =
    'M0-62C40-118 122-84 116-4C110 66 50 108 0 124C-50 108-110 66-116-4C-122-84-40-118 0-62Z';
  const opening = drawCircle(500, 520, 178, '#241a22');
  return createSvgImage(1000, 1000, [
    drawGradient(0, 0, 1000, 1000, ['#2c3470', '#8a6aa3', '#f6b489']),
    drawStars(1000, 480, 70),
    drawCircle(880, 600, 50, '#fff3d6'),
    drawRidge(900, 24, '#5a4a7c', 3),
    drawForest([0, 1020], [1000, 1020], 120, '#352f5a'),
    fillPath('M370 0H620Q600 500 660 1000H340Q390 500 370 0', '#46323a'),
    strokePath('M600 190Q760 150 900 40M390 150Q240 140 110 50', '#46323a', 40),
    strokePath('M440 20V140M540 40V120M430 860V980M560 840V940', '#33242d', 8),
    drawSeries(16, (index) =>
      drawSprig(
        index * 66,
        -30,
        getRandom(150, 260),
        getRandom(150, 210),
        getCyclicColor(['#25484c', '#33605a'], index),
      ),
    ),
    fillPath('M250 360L500 200L750 360V800H250Z', '#c08a58'),
    strokePath('M350 300V798M450 236V798M550 236V798M650 300V798', '#a06e44', 4),
    strokePath('M216 376L500 192L784 376', '#6f4636', 40),
    opening,
    applyClip(
      opening,
      drawAt(
        500,
        530,
        [
          drawEllipse(0, 170, 150, 130, '#d9a259'),
          drawEllipse(0, 190, 96, 110, CREAM),
          drawEllipse(0, 0, 144, 140, '#e3b06a'),
          fillPath(face, '#fffaf0'),
          strokePath(face, '#b97d3e', 8),
          drawMirrored([
            drawEllipse(48, 0, 38, 34, '#f1e2cc'),
            strokePath('M26 10Q10 26 6 46', '#dcc3a0', 5),
          ]),
          [-50, 50].map((x) => [drawCircle(x, -2, 22, INK), drawCircle(x + 7, -10, 6, '#fff')]),
          fillPath('M0 30Q20 46 0 82Q-20 46 0 30', '#e5a48c'),
        ],
        1,
        14,
      ),
    ),
    drawRect(270, 696, 460, 28, '#6f4636', 8),
    [440, 458, 476, 526, 544, 562].map((x) => drawRect(x - 7, 682, 15, 34, '#ecc9a0', 8)),
    [280, 720].map((x) => [drawCircle(x, 410, 6, '#6f4636'), drawCircle(x, 770, 6, '#6f4636')]),
  ]);
}

function drawBumblebee(): SvgImage {
  const getRandom = createRandom(3);
  const drawFur = (x: number, radius: number, color: string): Markup =>
    drawAt(x, 0, [
      drawCircle(0, 0, radius, color),
      drawRadial(44, strokePath(`M0 ${6 - radius}l2-11`, color, 7)),
    ]);
  const bee = [
    strokePath(
      'M-30 70l-16 50l-26 14M30 70l4 48l-20 18M76 56l22 42l-8 24M140-36q14-50 50-56M126-40q-2-50 24-72',
      INK,
      7,
    ),
    drawEllipse(-44, 114, 15, 20, '#f08a2c'),
    drawFur(-104, 58, '#fffaf0'),
    drawFur(-62, 78, INK),
    drawFur(-26, 86, '#ffc62e'),
    drawFur(16, 84, INK),
    drawFur(66, 70, '#ffc62e'),
    drawFur(116, 48, INK),
    drawCircle(134, -6, 14, '#fff'),
    drawCircle(138, -5, 8, INK),
    [-62, -28].map((degrees) =>
      drawAt(
        40,
        -66,
        [
          fillPath('M0 0C-60-70-40-170 4-170C50-166 44-60 0 0', '#ffffffc0'),
          strokePath('M0-6V-140M0-60l-20-46M0-70l20-40', '#9cc3cf', 2.5),
        ],
        1,
        degrees,
      ),
    ),
  ];
  const drawLavender = (color: string): Markup => [
    strokePath('M0 0V-300', '#5c9470', 5),
    drawSeries(8, (index) =>
      drawMirrored(
        drawAt(
          11 - index * 0.6,
          -180 - index * 19,
          drawEllipse(0, 0, 8, 14, color),
          1.15 - index * 0.06,
          35,
        ),
      ),
    ),
  ];
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 675, ['#9fd6e0', '#f4f3cd']),
    drawCloud(1000, 150, 1),
    drawCloud(180, 120, 0.7),
    fillPath('M0 560Q500 480 1200 570V675H0Z', '#b5d494'),
    drawSeries(46, (index) =>
      drawAt(
        index * 27,
        740,
        drawLavender(getCyclicColor(['#8a6cc9', '#b096e0', '#6f55b0'], index)),
        getRandom(0.55, 0.85) + Math.abs(index - 21) ** 2 / 800,
        getRandom(-10, 10),
      ),
    ),
    strokePath(
      'M40 250C160 150 300 190 270 260S170 220 300 190Q370 180 420 260',
      '#ffffff',
      5,
      '2 16',
    ),
    drawAt(630, 290, bee, 1.1, 6),
    drawDaisy(330, 630, 1.1),
    drawDaisy(800, 640, 1),
    drawDaisy(1080, 610, 1.25),
  ]);
}

export const ANIMAL_IMAGES = {
  'sleeping-fox': drawSleepingFox,
  'dog-raincoat': drawDogRaincoat,
  'owl-box': drawOwlBox,
  bumblebee: drawBumblebee,
};
