import { createRandom } from './createRandom';
import {
  applyOpacity,
  drawAt,
  drawCircle,
  drawEllipse,
  drawMirrored,
  drawRadial,
  drawRect,
  drawSeries,
  fillPath,
  FULL_TURN_RADIANS,
  getCyclicColor,
  strokePath,
  type Markup,
  type Point,
} from './svg';

export function drawStars(width: number, height: number, count: number): Markup {
  const getRandom = createRandom(count);
  const sparkle = fillPath('M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10', '#fff3d6');
  return drawSeries(count, (index) => {
    const star =
      index % 14 === 0 ? sparkle : applyOpacity(getRandom(0.3, 1), drawCircle(0, 0, 2, '#fff'));
    return drawAt(getRandom(0, width), getRandom(0, height), star, getRandom(0.5, 1.3));
  });
}

export function drawCloud(x: number, y: number, scale: number, color = '#ffffffe0'): Markup {
  return drawAt(
    x,
    y,
    fillPath(
      'M-120 0a30 30 0 0 1 38-29a44 44 0 0 1 62-30a52 52 0 0 1 94 22a34 34 0 0 1 50 37Z',
      color,
    ),
    scale,
  );
}

export function drawBird(x: number, y: number, scale: number, color: string): Markup {
  return drawAt(x, y, drawMirrored(fillPath('M0 4Q12-16 32-6Q14-8 0 10Z', color)), scale, -8);
}

/** Draws a jagged skyline about `baseY`, filled downwards. */
export function drawRidge(baseY: number, amplitude: number, color: string, seed: number): Markup {
  const getRandom = createRandom(seed);
  const phase = getRandom(0, FULL_TURN_RADIANS);
  const points = Array.from({ length: 32 }, (_, index) => {
    const wave =
      Math.asin(Math.sin(index * 0.52 + phase)) * 0.5 + Math.sin(index * 0.21 + phase * 2) * 0.5;
    return `${index * 40} ${baseY + amplitude * (wave + getRandom(-0.13, 0.13))}`;
  });
  return fillPath(`M${points.join('L')}V1300H0Z`, color);
}

export function drawPine(x: number, y: number, height: number, color: string): Markup {
  const halfMarkup = fillPath('M-.3-100L11-72L6-73L18-46L11-48L25-16L3-19V2H-.3Z', color);
  return drawAt(x, y, drawMirrored(halfMarkup), height / 100);
}

export function drawForest(
  [startX, startY]: Point,
  [endX, endY]: Point,
  treeHeight: number,
  color: string,
): Markup {
  const getRandom = createRandom(treeHeight);
  const treeCount = Math.ceil((endX - startX) / (treeHeight * 0.26));
  return drawSeries(treeCount + 1, (index) => {
    const x = startX + ((endX - startX) * index) / treeCount + getRandom(-8, 8);
    return drawPine(
      x,
      startY + ((endY - startY) * index) / treeCount,
      treeHeight * getRandom(0.65, 1.15),
      color,
    );
  });
}

/** At `degrees` 0 the leaf points up from (`x`, `y`). */
export function drawLeaf(
  x: number,
  y: number,
  length: number,
  degrees: number,
  color: string,
): Markup {
  const leaf = [
    fillPath('M0 0C-36-22-30-70 0-100C30-70 36-22 0 0', color),
    strokePath('M0-4V-78M0-26l-13-14M0-26l13-14M0-48l-10-12M0-48l10-12', '#ffffff40', 2.2),
  ];
  return drawAt(x, y, leaf, length / 100, degrees);
}

export function drawSprig(
  x: number,
  y: number,
  length: number,
  degrees: number,
  color: string,
): Markup {
  const leaves = drawSeries(5, (index) =>
    drawMirrored(drawLeaf(0, -40 - index * 42, 78 - index * 6, 55, color)),
  );
  return drawAt(
    x,
    y,
    [strokePath('M0 0V-240', color, 5), leaves, drawLeaf(0, -235, 62, 0, color)],
    length / 300,
    degrees,
  );
}

export function drawPottedPlant(x: number, y: number, scale: number, potColor: string): Markup {
  const leaves = [-52, 48, -26, 24, 0].map((degrees, index) => {
    const color = getCyclicColor(['#2d6a4f', '#2d6a4f', '#40916c', '#40916c', '#5aab7c'], index);
    return drawAt(
      0,
      -80,
      [strokePath('M0 0V-80', color, 5), drawLeaf(0, -40 - index * 9, 105, 0, color)],
      1,
      degrees,
    );
  });
  return drawAt(
    x,
    y,
    [
      leaves,
      fillPath('M-46-80H46L34 0H-34Z', potColor),
      drawRect(-44, -72, 88, 10, '#00000020'),
      drawRect(-53, -94, 106, 24, potColor, 6),
    ],
    scale,
  );
}

export function drawTulip(
  x: number,
  y: number,
  scale: number,
  degrees: number,
  color: string,
): Markup {
  return drawAt(
    x,
    y,
    [
      strokePath('M0 0Q-10-120 0-230', '#3f8a5a', 8),
      fillPath('M-2 0Q-64-60-58-170Q-14-100-2 0', '#347a52'),
      fillPath('M-2 0Q54-50 56-140Q10-90-2 0', '#5aa56a'),
      fillPath('M0-322Q42-280 0-224Q-42-280 0-322', color),
      fillPath('M0-322Q42-280 0-224Q-42-280 0-322', '#00000028'),
      fillPath('M36-314C54-250 34-220 0-220C-24-240 0-296 36-314', color),
      fillPath('M-36-314C-54-250-34-220 0-220C36-232 6-296-36-314', color),
      fillPath('M-36-314C-54-250-34-220 0-220C36-232 6-296-36-314', '#ffffff30'),
    ],
    scale,
    degrees,
  );
}

export function drawDaisy(x: number, y: number, scale: number): Markup {
  return drawAt(
    x,
    y,
    [drawRadial(12, drawEllipse(0, -30, 7.5, 20, '#fffdf5')), drawCircle(0, 0, 14, '#f4b72e')],
    scale,
  );
}

export function drawRipples(topY: number, bottomY: number, count: number, color: string): Markup {
  const getRandom = createRandom(topY);
  return drawSeries(count, () =>
    drawRect(getRandom(-40, 1200), getRandom(topY, bottomY), getRandom(30, 130), 4, color, 2),
  );
}

/** Draws a row of books, at most `width` wide, that stands on `baseY`. */
export function drawBooks(x: number, baseY: number, width: number, maxHeight: number): Markup {
  const colors = [
    '#d1553f',
    '#eeb04a',
    '#2f7f86',
    '#f4e6cb',
    '#34466e',
    '#e58f7b',
    '#7da37a',
    '#8a3f52',
  ];
  const getRandom = createRandom(x * 7 + baseY);
  const books: Markup[] = [];
  let colorIndex = x + baseY;
  for (let offset = 0; width - offset > maxHeight * 0.1;) {
    const bookWidth = Math.min(maxHeight * getRandom(0.14, 0.27), width - offset);
    const height = maxHeight * getRandom(0.72, 1);
    colorIndex += Math.floor(getRandom(1, 4));
    const decoration =
      colorIndex % 3 === 0
        ? drawRect(bookWidth * 0.26, height * 0.18, bookWidth * 0.42, height * 0.36, '#ffffff80', 2)
        : [0.1, 0.16, 0.85].map((fraction) =>
            drawRect(0, height * fraction, bookWidth - 2, height * 0.025, '#00000030'),
          );
    books.push(
      drawAt(x + offset, baseY - height, [
        drawRect(0, 0, bookWidth - 2, height, getCyclicColor(colors, colorIndex), 3),
        decoration,
      ]),
    );
    offset += bookWidth;
  }
  return books;
}

export function drawMug(x: number, y: number, color: string): Markup {
  return drawAt(x, y, [
    strokePath('M30-58C70-62 70-16 30-20', color, 10),
    fillPath('M-36-74H36V-16Q36 0 20 0H-20Q-36 0-36-16Z', color),
    strokePath('M-10-90q-12-14 0-26t0-26M14-90q-10-12 0-22', '#ffffff70', 5),
  ]);
}
