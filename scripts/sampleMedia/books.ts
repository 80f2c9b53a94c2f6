import { createRandom } from './createRandom';
import { drawBooks, drawForest, drawMug, drawPottedPlant, drawSprig } from './scenery';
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
  drawText,
  fillPath,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

function drawShopWindow(x: number): Markup {
  return [
    drawGradient(x, 270, 230, 250, ['#ffe9a8', '#f7b955']),
    [350, 432, 514].map((y) => [drawBooks(x + 8, y, 214, 60), drawRect(x, y, 230, 7, '#8a5230')]),
    drawRect(x - 10, 520, 250, 12, '#17423f'),
  ];
}

function drawBookshop(): SvgImage {
  const getRandom = createRandom(11);
  return createSvgImage(1200, 675, [
    drawGradient(0, 0, 1200, 600, ['#161e4a', '#41508f']),
    fillPath('M0 210L120 110L250 210V600H0ZM950 250L1090 140L1200 230V600H950Z', '#262d5c'),
    strokePath('M0 210L120 110L250 210M950 250L1090 140L1200 230', '#d5dcf2', 12),
    [50, 150, 1110].map((x) => drawRect(x, 280, 46, 66, '#39437c', 3)),
    drawRect(240, 0, 720, 600, '#6f4149'),
    drawSeries(40, () =>
      drawRect(getRandom(240, 920), Math.floor(getRandom(0, 9)) * 18, 38, 12, '#7f4f53', 2),
    ),
    [340, 555, 770].map((x) => [
      drawRect(x, 20, 90, 104, '#2a2f5c'),
      strokePath(`M${x} 20h90v104h-90ZM${x + 45} 20v104M${x} 72h90`, '#c9bcc4', 5),
    ]),
    drawRect(260, 170, 680, 430, '#1f5a54'),
    drawRect(246, 160, 708, 84, '#17423f', 4),
    drawRect(240, 150, 720, 16, '#eef1fb', 8),
    drawText(376, 221, 'MARCHBANK BOOKS', 44, '#f5cf7a'),
    drawShopWindow(286),
    drawShopWindow(684),
    drawRect(542, 270, 116, 330, '#c4473a', 4),
    drawRect(558, 290, 84, 160, '#ffe19a', 3),
    drawRect(566, 346, 68, 30, '#fffaf0', 4),
    drawText(573, 368, 'OPEN', 20, '#c4473a'),
    strokePath('M576 346L600 322L624 346', '#8a5230', 2),
    drawRect(558, 494, 84, 84, '#a93a30', 3),
    drawCircle(644, 472, 6, '#f5cf7a'),
    fillPath('M0 590Q300 576 600 596T1200 586V675H0Z', '#c3cbea'),
    fillPath('M286 596H516L490 675H190ZM684 598H914L1010 675H710Z', '#ffe9b0a0'),
    applyOpacity(0.45, [drawGlow(400, 400, 260, '#ffd27a'), drawGlow(800, 400, 260, '#ffd27a')]),
    drawGlow(1040, 310, 130, '#ffd27a'),
    strokePath('M1040 620V340', '#11162f', 9),
    fillPath('M1018 290H1062L1054 338H1026Z', '#ffe9a8'),
    fillPath('M1010 292L1040 266L1070 292Z', '#11162f'),
    drawSeries(150, () =>
      drawCircle(getRandom(0, 1200), getRandom(0, 675), getRandom(1.2, 3.6), '#ffffffb0'),
    ),
  ]);
}

function drawBookStack(x: number, baseY: number): Markup {
  return ['#34466e', '#d1553f', '#eeb04a'].map((color, index) =>
    drawAt(x + index * 8, baseY - 28 * (index + 1), [
      drawRect(0, 0, 160 - index * 18, 27, color, 4),
      drawRect(10, 6, 150 - index * 18, 15, '#fff4e0'),
    ]),
  );
}

function drawBookshelves(): SvgImage {
  const alcovePath = 'M130 1000V260Q130 50 500 50Q870 50 870 260V1000';
  const clock = [
    drawCircle(0, -52, 50, '#eeb04a'),
    drawCircle(0, -52, 41, '#fffaf0'),
    strokePath('M0-80V-52L20-40M-28-10l-8 8M28-10l8 8', '#2b2230', 5),
  ];
  const lamp = [
    drawGlow(0, -100, 210, '#ffd27a'),
    drawEllipse(0, -32, 30, 33, '#d1553f'),
    drawRect(-4, -84, 8, 24, '#eeb04a'),
    fillPath('M-34-150H34L58-80H-58Z', '#ffe9b0'),
  ];
  return createSvgImage(1000, 1000, [
    drawRect(0, 0, 1000, 1000, '#ecd9c0'),
    fillPath(alcovePath, '#21494d'),
    drawBooks(250, 280, 290, 140),
    drawPottedPlant(680, 280, 0.66, '#e58f7b'),
    drawAt(230, 490, lamp),
    drawBooks(340, 490, 510, 160),
    drawBooks(148, 700, 330, 160),
    drawBookStack(510, 700),
    drawAt(770, 700, clock),
    drawBookStack(160, 910),
    drawMug(236, 826, '#f4e6cb'),
    drawBooks(400, 910, 450, 164),
    [280, 490, 700, 910].map((y) => [
      drawRect(130, y + 22, 740, 14, '#00000030'),
      drawRect(130, y, 740, 22, '#d9a566'),
    ]),
    strokePath(alcovePath, '#fffaf0', 24),
    drawSprig(800, 262, 210, 172, '#5aab7c'),
    drawSprig(800, 262, 150, 205, '#40916c'),
    drawRect(770, 232, 62, 48, '#f4e6cb', 10),
    drawSprig(800, 236, 80, -20, '#5aab7c'),
  ]);
}

function drawIslandMap(): SvgImage {
  const inkColor = '#5a4030';
  const getRandom = createRandom(13);
  const coast =
    'M220 420C170 330 270 270 350 280C380 180 520 150 600 200C680 230 720 170 810 170C900 120 1010 170 960 260C920 310 860 320 900 400C960 490 860 570 770 560C700 550 690 480 630 520C590 560 640 640 520 660C420 670 400 600 320 600C210 600 170 510 220 420Z';
  const mountain = [
    fillPath('M-56 0L0-86L56 0Z', '#d9c08c'),
    fillPath('M0-86L56 0H8L-4-40Z', '#a98c62'),
    strokePath('M-56 0L0-86L56 0', inkColor, 4),
  ];
  return createSvgImage(1200, 800, [
    drawRect(0, 0, 1200, 800, '#f3e4c0'),
    drawRect(30, 30, 1140, 740, '#9cc5bf'),
    drawSeries(50, () =>
      strokePath(
        `M${getRandom(50, 1100)} ${getRandom(130, 750)}q10 10 20 0q10 10 20 0`,
        '#6fa39f',
        3,
      ),
    ),
    strokePath(coast, '#b0d2c8', 84),
    strokePath(coast, '#c9e0d0', 40),
    fillPath(coast, '#f3e4c0'),
    strokePath(coast, inkColor, 5),
    drawAt(520, 320, mountain, 1.2),
    drawAt(440, 350, mountain, 0.85),
    drawAt(610, 336, mountain, 0.8),
    drawForest([400, 570], [560, 560], 58, '#5f8a5c'),
    drawForest([450, 620], [560, 616], 54, '#47734f'),
    drawForest([740, 500], [850, 490], 60, '#5f8a5c'),
    strokePath('M340 490C440 420 520 480 620 420S780 400 790 320T860 262', '#c4473a', 6, '4 16'),
    strokePath('M690 376l36 36m0-36l-36 36', '#c4473a', 10),
    drawAt(290, 510, [
      drawRect(-36, -42, 72, 44, '#fffaf0'),
      strokePath('M-36-42V2H36V-42', inkColor, 3),
      fillPath('M-46-40L-26-72H26L46-40Z', '#c4473a'),
      drawRect(-8, -26, 16, 28, inkColor),
    ]),
    drawAt(900, 250, [
      fillPath('M0-122L170-160V-90ZM0-122L-170-160V-90Z', '#fff3b8b0'),
      fillPath('M-24 0L-14-110H14L24 0Z', '#fffaf0'),
      fillPath('M-20-40L-17-72H17L20-40ZM-20-132L0-154L20-132Z', '#c4473a'),
      strokePath('M-24 0L-14-110H14L24 0ZM-12-110v-22h24v22', inkColor, 3),
    ]),
    drawAt(1040, 650, [
      drawAt(0, 0, drawRadial(4, fillPath('M0-52L12 0H-12Z', '#f3e4c0')), 1, 45),
      drawRadial(4, [
        fillPath('M0-80L14-14L0 0Z', inkColor),
        fillPath('M0-80L-14-14L0 0Z', '#fffaf0'),
      ]),
      drawText(-10, -90, 'N', 28, inkColor),
    ]),
    drawText(70, 100, 'THE ISLE OF LANTERNS', 38, inkColor),
    strokePath('M30 30H1170V770H30Z', inkColor, 5),
  ]);
}

export const BOOK_IMAGES = {
  bookshop: drawBookshop,
  bookshelves: drawBookshelves,
  'island-map': drawIslandMap,
};
