import { createRandom } from './createRandom';
import {
  drawBird,
  drawCloud,
  drawForest,
  drawLeaf,
  drawPine,
  drawRidge,
  drawRipples,
  drawSprig,
  drawStars,
} from './scenery';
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
  getCyclicColor,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

function drawRidgeSunrise(): SvgImage {
  const inkColor = '#231f3d';
  const hiker = [
    strokePath('M-4-70L-16-36L-24 0M4-70L20-42L20-4', inkColor, 15),
    strokePath('M52-92L62 0', inkColor, 3),
    drawRect(-44, -136, 36, 64, '#f2b544', 13),
    drawRect(-46, -148, 36, 16, '#3f7f86', 8),
    drawRect(-17, -134, 36, 72, '#dc4f3c', 14),
    strokePath('M4-120L26-94L50-92', '#c43f31', 12),
    drawCircle(4, -149, 14, '#f0b48c'),
    fillPath('M-12-150a16 17 0 0 1 32-3Z', inkColor),
    drawCircle(1, -171, 5, inkColor),
  ];
  return createSvgImage(1200, 800, [
    drawGradient(0, 0, 1200, 480, ['#7d7fc0', '#f2a2a0', '#ffdf9e']),
    drawGlow(800, 320, 400, '#fff3c4'),
    drawCircle(800, 310, 82, '#fff6d8'),
    drawCloud(230, 170, 1.2, '#ffd9cf90'),
    drawCloud(1040, 200, 0.8, '#ffe9d0a0'),
    drawRidge(390, 60, '#eba59f', 3),
    drawRidge(455, 70, '#c687a2', 8),
    drawGradient(0, 440, 1200, 200, ['#ffe2cf00', '#ffe2cfb0']),
    drawRidge(560, 70, '#8c6a9f', 12),
    drawGradient(0, 560, 1200, 200, ['#f5c9d000', '#f5c9d090']),
    drawRidge(690, 55, '#554b86', 21),
    drawForest([700, 860], [1200, 826], 130, '#37335f'),
    fillPath(
      'M0 610L110 570L190 578L270 540H420L462 574L490 640L580 690L640 752L760 800H0Z',
      inkColor,
    ),
    fillPath('M420 540L462 574L490 640L580 690L470 660L436 590L380 540Z', '#4a3659'),
    drawAt(340, 540, hiker, 1.1),
    drawEllipse(150, 568, 34, 13, inkColor),
    drawEllipse(152, 548, 24, 11, inkColor),
    drawEllipse(149, 531, 14, 9, inkColor),
    drawBird(600, 220, 0.8, '#6b4f80'),
    drawBird(660, 180, 0.55, '#6b4f80'),
  ]);
}

function drawPeak(x: number, baseY: number, scale: number): Markup {
  return drawAt(
    x,
    baseY,
    [
      fillPath('M-380 0L-200-170L-160-180L0-360L110-240L150-226L380 0Z', '#7f9dbd'),
      fillPath('M0-360L-124-220L-70-240L-56-196L-10-236L36-190L62-232L110-240Z', '#fff'),
      fillPath('M0-360L110-240L150-226L380 0H60L-10-110L30-190L-14-270Z', '#23407050'),
    ],
    scale,
  );
}

function drawMountainLake(): SvgImage {
  const shore = [
    drawPeak(210, 480, 0.75),
    drawPeak(1000, 480, 0.82),
    drawPeak(600, 480, 1.1),
    fillPath('M0 400Q240 390 520 480H700Q980 400 1200 410V482H0Z', '#6da37f'),
    drawForest([0, 486], [400, 490], 96, '#2c6a5c'),
    drawForest([820, 490], [1200, 486], 104, '#2c6a5c'),
  ];
  return createSvgImage(1200, 800, [
    drawGradient(0, 0, 1200, 482, ['#7cc3e6', '#e6f5f0']),
    drawCloud(250, 160, 1.1),
    drawCloud(930, 120, 0.8),
    shore,
    drawGradient(0, 480, 1200, 320, ['#8fd3d6', '#2a8a9f']),
    applyOpacity(0.3, drawAt(0, 962, shore, -1, 180)),
    drawRipples(495, 780, 34, '#ffffff60'),
    fillPath('M0 680Q200 670 440 800H0Z', '#1d4a45'),
    drawPine(70, 730, 400, '#173f3c'),
    drawPine(190, 750, 250, '#1d4a45'),
    fillPath('M860 800L910 724L1010 700L1070 730L1130 690L1200 700V800Z', '#4a5d70'),
    fillPath('M910 724L1010 700L1070 730L980 744Z', '#8397a6'),
    drawRect(960, 648, 56, 72, '#f2b544', 18),
    drawRect(958, 644, 60, 26, '#dc4f3c', 12),
    drawRect(972, 684, 32, 24, '#d9962c', 6),
  ]);
}

function drawNightCamp(): SvgImage {
  return createSvgImage(1200, 800, [
    drawGradient(0, 0, 1200, 620, ['#0d1436', '#23356e', '#5c6ba6']),
    drawSeries(7, (index) =>
      applyOpacity(0.3, drawGlow(240 + index * 130, 420 - index * 70, 190, '#b9a6f0')),
    ),
    drawStars(1200, 500, 260),
    fillPath('M210 90a56 56 0 1 0 62 78a50 50 0 0 1-62-78', '#fff1c9'),
    drawRidge(480, 70, '#2b3a70', 5),
    drawRidge(570, 40, '#1d2a57', 9),
    drawForest([0, 660], [330, 660], 170, '#111b3d'),
    drawForest([980, 660], [1200, 680], 220, '#111b3d'),
    fillPath('M0 650Q600 590 1200 660V800H0Z', '#0f1834'),
    drawGlow(640, 620, 320, '#ffb04a'),
    drawEllipse(640, 702, 260, 24, '#ffb04a30'),
    fillPath('M560 500L760 516L860 684L690 700Z', '#e9812f'),
    fillPath('M560 500L690 700H440Z', '#ffbe55'),
    fillPath('M560 540Q570 640 622 700H504Q550 640 560 540', '#fff0b8'),
    strokePath('M560 500L370 704M760 516L930 690', '#ffd99a90', 2),
  ]);
}

function drawAutumnWood(): SvgImage {
  const getRandom = createRandom(14);
  const colors = ['#e8912d', '#f4b942', '#d4622a', '#f7cd5e'];
  const drawBirch = (x: number, baseY: number, width: number): Markup =>
    drawAt(
      x,
      baseY,
      [
        drawRect(0, -820, width, 820, '#fffaf0', 6),
        drawRect(width * 0.7, -820, width * 0.3, 820, '#e2d2bb'),
        drawSeries(13, (index) =>
          drawRect(
            index % 2 ? 0 : width * 0.5,
            -40 - index * 56 + getRandom(-16, 16),
            width * 0.5,
            getRandom(4, 10),
            '#4b3a35',
            3,
          ),
        ),
      ],
      1,
      getRandom(-3, 3),
    );
  return createSvgImage(1200, 800, [
    drawGradient(0, 0, 1200, 600, ['#f3c36b', '#fdeec4']),
    drawSeries(24, (index) =>
      drawRect(index * 52 + getRandom(-14, 14), 0, getRandom(8, 20), 580, '#d99a4e60'),
    ),
    drawGlow(640, 420, 340, '#ffffff'),
    fillPath('M0 530Q600 490 1200 540V800H0Z', '#dc9a3e'),
    fillPath('M0 620Q600 570 1200 640V800H0Z', '#bd6a2c'),
    fillPath(
      'M640 512C520 560 740 600 560 680Q440 740 400 800H760C720 740 830 670 750 610C690 565 610 560 664 512Z',
      '#f9e2ae',
    ),
    drawBirch(420, 570, 24),
    drawBirch(810, 580, 26),
    drawBirch(270, 660, 40),
    drawBirch(930, 680, 42),
    drawBirch(80, 770, 62),
    drawBirch(1080, 780, 60),
    drawSeries(420, (index) =>
      drawLeaf(
        getRandom(0, 1200),
        getRandom(0, 16) ** 2 - 30,
        getRandom(34, 62),
        getRandom(110, 250),
        getCyclicColor(colors, index),
      ),
    ),
    drawSeries(70, (index) =>
      drawLeaf(
        getRandom(0, 1200),
        810 - getRandom(0, 20) ** 2,
        getRandom(18, 34),
        getRandom(0, 360),
        getCyclicColor(colors, index),
      ),
    ),
    [30, 200, 1010, 1180].map((x) => [
      drawSprig(x, 830, 190, -22, '#7d3b22'),
      drawSprig(x, 830, 160, 28, '#94481f'),
    ]),
  ]);
}

function drawLighthouse(): SvgImage {
  const tower = fillPath('M-52 0L-32-250H32L52 0Z', '#fffaf0');
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 450, ['#6fb1d6', '#fde9c8']),
    drawCircle(250, 370, 60, '#fff8e0'),
    drawCloud(430, 190, 1.1),
    drawCloud(1080, 140, 0.8),
    drawGradient(0, 430, 1200, 245, ['#4ba3b5', '#1d6485']),
    drawRipples(440, 670, 44, '#ffffff60'),
    fillPath('M520 675L580 560L600 470L660 410H1200V675Z', '#a8826a'),
    fillPath(
      'M660 430L690 540L650 675H760L790 520L770 430ZM930 440L900 560L950 675H1080L1030 540L1060 440Z',
      '#87655a',
    ),
    fillPath('M604 466Q630 390 780 376Q1000 340 1200 370V500Q1060 450 900 470T604 466', '#6aa762'),
    strokePath('M1200 440Q1060 390 980 416T820 400', '#f2dfae', 12),
    drawRect(840, 322, 130, 66, '#fffaf0'),
    fillPath('M830 326L856 288H956L982 326Z', '#34466e'),
    drawRect(880, 342, 20, 24, '#34466e'),
    drawRect(926, 342, 20, 24, '#34466e'),
    drawAt(790, 394, [
      tower,
      applyClip(tower, [
        drawRect(-60, -200, 120, 50, '#d9493a'),
        drawRect(-60, -100, 120, 50, '#d9493a'),
        drawRect(16, -250, 50, 250, '#00000018'),
      ]),
      drawGlow(0, -280, 110, '#fff0a8'),
      drawRect(-24, -302, 48, 48, '#ffe28a'),
      strokePath('M-24-302v48M0-302v48M24-302v48M-42-272h84M-42-272v18M42-272v18', '#27324f', 3),
      drawRect(-46, -256, 92, 10, '#27324f', 3),
      fillPath('M-34-300L0-334L34-300Z', '#d9493a'),
      drawRect(-11, -36, 22, 36, '#27324f', 4),
    ]),
    fillPath('M400 640L430 570L466 584L492 640Z', '#87655a'),
    strokePath('M380 642H510', '#fff', 8),
    drawBird(560, 270, 1, '#fff'),
    drawBird(170, 150, 0.8, '#fff'),
  ]);
}

export const LANDSCAPE_IMAGES = {
  'ridge-sunrise': drawRidgeSunrise,
  'mountain-lake': drawMountainLake,
  'night-camp': drawNightCamp,
  'autumn-wood': drawAutumnWood,
  lighthouse: drawLighthouse,
};
