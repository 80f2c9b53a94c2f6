import { createRandom } from './createRandom';
import { drawLeaf, drawSprig } from './scenery';
import {
  applyClip,
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawRadial,
  drawRect,
  drawSeries,
  fillPath,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

/** Distributes `count` items evenly over a disc, on a sunflower spiral rotated by `phase`. */
function drawScattered(count: number, radius: number, phase: number, item: Markup): Markup {
  const getRandom = createRandom(count);
  return drawSeries(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const angle = index * 2.4 + phase + getRandom(-0.3, 0.3);
    return drawAt(
      distance * Math.cos(angle),
      distance * Math.sin(angle),
      item,
      getRandom(0.7, 1.2),
      getRandom(0, 360),
    );
  });
}

function drawGingham(size: number, color: string): Markup {
  return [
    drawRect(0, 0, size, size, '#fffaf0'),
    drawSeries(size / 80, (index) => [
      drawRect(index * 80 + 20, 0, 40, size, color),
      drawRect(0, index * 80 + 20, size, 40, color),
    ]),
  ];
}

function drawShakshuka(): SvgImage {
  const egg = [
    fillPath('M-84-10C-96-70-30-92 14-80S100-50 88 10S40 92-14 82S-76 40-84-10', '#fffaf0'),
    drawCircle(3, 5, 39, '#e8d9bd'),
    drawCircle(0, 0, 37, '#ffb21e'),
    strokePath('M-20-10Q-16-20-6-23', '#ffe9a8', 7),
  ];
  const bread = [
    drawEllipse(8, 10, 124, 76, '#00000028'),
    drawEllipse(0, 0, 124, 76, '#b06f35'),
    drawEllipse(0, 0, 110, 63, '#f6dfae'),
    [-44, 44].map((x) =>
      drawAt(x, 0, drawScattered(9, 48, x, drawEllipse(0, 0, 8, 4.5, '#dcb97c'))),
    ),
  ];
  const herb = drawRadial(3, drawLeaf(0, 0, 20, 0, '#3f8f45'));
  return createSvgImage(1200, 900, [
    drawRect(0, 0, 1200, 900, '#3c7f88'),
    drawSeries(6, (index) => drawRect(0, index * 160 + 60, 1200, 4, '#316d76')),
    drawAt(170, 150, drawGingham(640, '#e9a23b60'), 1, 14),
    drawAt(570, 440, [
      drawCircle(14, 20, 372, '#00000038'),
      drawAt(
        0,
        0,
        [drawRect(340, -40, 320, 80, '#26242c', 40), drawCircle(616, 0, 16, '#3c7f88')],
        1,
        -28,
      ),
      drawCircle(0, 0, 370, '#26242c'),
      drawCircle(0, 0, 346, '#3a3740'),
      drawCircle(0, 0, 328, '#a92a1c'),
      drawCircle(0, 0, 312, '#d13f24'),
      drawScattered(90, 300, 0, drawEllipse(0, 0, 20, 12, '#b93019')),
      drawScattered(50, 290, 1, strokePath('M-16 0Q0-12 18 0', '#ee6a34', 10)),
      drawAt(0, 0, drawRadial(4, drawAt(122, -118, egg, 1.08)), 1, 18),
      drawScattered(26, 300, 2, drawRect(0, 0, 15, 13, '#fdf0d5', 4)),
      drawScattered(22, 296, 4, herb),
      drawScattered(120, 290, 3, drawCircle(0, 0, 2, '#4a1c14')),
    ]),
    drawAt(1050, 620, bread, 1, -50),
    drawAt(990, 780, bread, 1, -18),
    drawSprig(70, 330, 260, 12, '#8cc47e'),
  ]);
}

function drawLemonTart(): SvgImage {
  const lemonSlice = [
    drawCircle(0, 0, 62, '#f0b40f'),
    drawCircle(0, 0, 55, '#fffbe2'),
    drawRadial(8, fillPath('M0-7L-16-46Q0-53 16-46Z', '#ffd93e')),
  ];
  const lemon = [
    drawLeaf(-70, -20, 110, -40, '#3f8a5a'),
    fillPath(
      'M-104 0Q-92-10-86-22C-50-86 50-86 86-22Q92-10 104 0Q92 10 86 22C50 86-50 86-86 22Q-92 10-104 0',
      '#ffd230',
    ),
    strokePath('M-50-32Q-20-54 20-48', '#fff0a0', 9),
  ];
  const raspberry = [
    drawCircle(0, 0, 20, '#a81f45'),
    drawRadial(8, drawCircle(0, -16, 7.5, '#d6335c')),
    drawRadial(3, drawCircle(0, -6, 6, '#ea5878')),
  ];
  const tart = [
    drawRadial(36, drawCircle(0, -292, 29, '#d4954a')),
    drawCircle(0, 0, 292, '#e6b067'),
    drawCircle(0, 0, 274, '#f2bf2c'),
    drawCircle(0, 0, 264, '#ffdc55'),
  ];
  return createSvgImage(1000, 1000, [
    drawGingham(1040, '#5f8fcb58'),
    drawAt(490, 490, [
      drawCircle(12, 18, 392, '#1f355a30'),
      drawCircle(0, 0, 390, '#34569a'),
      drawCircle(0, 0, 378, '#fff'),
      drawCircle(0, 0, 340, '#f0f1f4'),
      applyClip(fillPath('M0 0L400 110V-400H-400V400H230Z', '#000'), tart),
      strokePath('M290 80L0 0L150 260', '#e0a72a', 7),
      drawAt(190, 150, drawScattered(9, 60, 0, drawCircle(0, 0, 4.5, '#d4954a'))),
      drawSeries(6, (index) =>
        drawAt(
          0,
          0,
          [
            drawAt(186, 0, lemonSlice, 0.92),
            index < 5 ? drawAt(186, 87, [drawLeaf(0, 0, 58, -70, '#4a9c5c'), raspberry]) : [],
          ],
          1,
          92 + index * 50,
        ),
      ),
    ]),
    drawAt(890, 900, lemon, 1, -30),
    drawAt(100, 90, lemonSlice, 1.1),
  ]);
}

function drawTomato(x: number, y: number, radius: number, color: string): Markup {
  return drawAt(
    x,
    y,
    [
      drawCircle(8, 12, 102, '#00000028'),
      radius > 90
        ? [
            drawRadial(7, drawCircle(0, -46, 58, color)),
            drawRadial(7, strokePath('M12-26Q30-52 38-82', '#00000018', 5)),
          ]
        : drawCircle(0, 0, 100, color),
      strokePath('M-72-26Q-62-60-30-72', '#ffffff70', 11),
      drawAt(0, 0, drawRadial(5, fillPath('M-9 0Q-12-26 4-52Q6-24 10 0Z', '#2f6b3c')), 1, x),
      drawCircle(0, 0, 10, '#69a653'),
    ],
    radius / 100,
  );
}

function drawTomatoes(): SvgImage {
  const tomatoes: Parameters<typeof drawTomato>[] = [
    [310, 290, 128, '#dc3a2a'],
    [560, 240, 98, '#f6b42c'],
    [520, 470, 112, '#e8626a'],
    [290, 540, 86, '#9dbb48'],
    [740, 370, 80, '#6e2f3f'],
    [750, 200, 58, '#f07f2a'],
    [720, 570, 70, '#f07f2a'],
    [420, 640, 36, '#ffd84d'],
    [590, 640, 34, '#6e2f3f'],
    [180, 430, 32, '#ffd84d'],
    [180, 650, 30, '#dc3a2a'],
  ];
  return createSvgImage(1200, 800, [
    drawRect(0, 0, 1200, 800, '#28565a'),
    drawSprig(40, 260, 330, 20, '#3f8064'),
    drawSprig(1180, 820, 380, -14, '#3f8064'),
    drawRect(122, 106, 980, 620, '#00000030', 60),
    drawRect(110, 90, 980, 620, '#ecd0a0', 60),
    drawSeries(9, (index) =>
      strokePath(`M150 ${140 + index * 66}q220-18 450 0t450 0`, '#dfbd86', 3),
    ),
    tomatoes.map((tomato) => drawTomato(...tomato)),
    drawSeries(8, (index) =>
      drawTomato(
        index % 2 ? 995 : 895,
        200 + index * 60,
        45 - index,
        index > 5 ? '#f07f2a' : '#e5432e',
      ),
    ),
    strokePath('M930 120Q950 160 945 590', '#3f7f45', 8),
    drawSeries(8, (index) =>
      strokePath(`M945 ${168 + index * 60}l${index % 2 ? 50 : -50} 32`, '#3f7f45', 6),
    ),
  ]);
}

export const FOOD_IMAGES = {
  shakshuka: drawShakshuka,
  'lemon-tart': drawLemonTart,
  tomatoes: drawTomatoes,
};
