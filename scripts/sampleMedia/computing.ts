import { createRandom } from './createRandom';
import { drawBooks, drawMug, drawPottedPlant, drawSprig } from './scenery';
import {
  createSvgImage,
  drawAt,
  drawCircle,
  drawGlow,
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

function drawDesk(): SvgImage {
  const getRandom = createRandom(15);
  const codeLines = [0, 1, 2, 2, 3, 3, 2, 1, 1, 0].map((indentLevel, lineIndex) =>
    drawAt(330, 122 + lineIndex * 30, [
      lineIndex >= 2 && lineIndex <= 7
        ? [drawRect(0, -9, 540, 30, '#f0606030'), strokePath('M16 6h12', '#ff8a8a', 3)]
        : [],
      lineIndex === 8
        ? [drawRect(0, -9, 540, 30, '#50d89040'), strokePath('M16 6h12M22 0v12', '#7ff0b0', 3)]
        : [],
      drawSeries(2 + ((lineIndex * 2) % 3), (index) =>
        drawRect(
          52 + indentLevel * 28 + index * 92,
          0,
          getRandom(56, 84),
          12,
          getCyclicColor(['#8fb8ff', '#f5c451', '#e6e9f7', '#d79bf0'], index + lineIndex),
          6,
        ),
      ),
    ]),
  );
  const rubberDuck = [
    fillPath('M56-62Q30-44 4-50C-60-56-62 0-20 0H20Q58-6 56-62', '#ffd23e'),
    fillPath('M-48-82Q-80-80-78-70Q-64-60-46-66Z', '#f0762c'),
    drawCircle(-24, -76, 30, '#ffd23e'),
    drawCircle(-35, -83, 4.5, '#2b2230'),
    fillPath('M32-32Q0-42-12-24Q12-4 32-32', '#eeb022'),
  ];
  return createSvgImage(1200, 675, [
    drawRect(0, 0, 1200, 675, '#6673c4'),
    drawGlow(600, 280, 560, '#c9d2ff'),
    drawRect(0, 560, 1200, 115, '#e6b47c'),
    drawRect(0, 645, 1200, 30, '#c9935c'),
    drawBooks(980, 200, 190, 110),
    drawRect(960, 200, 240, 14, '#e6b47c'),
    fillPath('M560 450H640L656 560H544Z', '#b9c0dc'),
    drawRect(500, 552, 200, 14, '#dfe3f2', 7),
    drawRect(310, 70, 580, 390, '#eef0fa', 20),
    drawRect(326, 86, 548, 346, '#1b2040', 8),
    codeLines,
    drawAt(
      826,
      420,
      [drawRect(0, 0, 66, 66, '#ffe27a'), strokePath('M12 22h40M12 38h26', '#a8862a', 4)],
      1,
      6,
    ),
    drawRect(420, 586, 360, 40, '#eef0fa', 8),
    strokePath('M440 599H764M446 613H760', '#aab2d4', 8, '12 15'),
    drawPottedPlant(160, 590, 1.25, '#fff4e0'),
    drawMug(1080, 600, '#d9493a'),
    drawAt(920, 606, rubberDuck),
  ]);
}

function drawKeyboard(): SvgImage {
  const drawKey = (x: number, y: number, color: string): Markup => [
    drawRect(x, y, 62, 62, color, 11),
    drawRect(x, y, 62, 62, '#00000028', 11),
    drawRect(x + 6, y + 3, 50, 48, color, 9),
  ];
  const casePath = 'M90-150L290-176L520-134V120H320L250 216L60 230Z';
  const halfMarkup = drawAt(
    10,
    20,
    [
      drawAt(0, 14, [fillPath(casePath, '#1f4a50'), strokePath(casePath, '#1f4a50', 36)]),
      fillPath(casePath, '#b9804e'),
      strokePath(casePath, '#b9804e', 36),
      [-122, -134, -150, -134, -108, -102].map((topY, columnIndex) =>
        drawSeries(3, (rowIndex) =>
          drawKey(
            104 + columnIndex * 68,
            topY + rowIndex * 68,
            columnIndex === 5 ? '#8fc9c0' : '#fff4e0',
          ),
        ),
      ),
      drawKey(84, 132, '#e9705c'),
      drawKey(154, 114, '#f5c451'),
      drawKey(224, 96, '#8fc9c0'),
    ],
    0.94,
    -9,
  );
  return createSvgImage(1200, 800, [
    drawRect(0, 0, 1200, 800, '#f0dcc0'),
    drawRect(30, 110, 1140, 600, '#2f6a70', 36),
    strokePath('M490 290C470 130 600 130 620 190S560 240 580 186S730 130 710 290', '#e9705c', 10),
    drawAt(600, 420, drawMirrored(halfMarkup)),
    drawSprig(1210, 20, 280, -100, '#40916c'),
    drawAt(
      160,
      748,
      [
        drawRect(0, 0, 280, 16, '#f5b731'),
        drawRect(-22, 0, 24, 16, '#e58f7b', 4),
        fillPath('M280 0l34 8l-34 8Z', '#b9804e'),
      ],
      1,
      -2,
    ),
  ]);
}

function drawLatencyChart(): SvgImage {
  const getRandom = createRandom(16);
  const points = Array.from({ length: 71 }, (_, index) => {
    const latencyMs =
      index < 42 ? 1850 + 220 * Math.sin(index / 1.6) + getRandom(-120, 120) : getRandom(40, 60);
    return `${110 + index * 10.5} ${420 - latencyMs * 0.13}`;
  });
  const linePath = `M${points.join('L')}`;
  return createSvgImage(900, 500, [
    drawRect(0, 0, 900, 500, '#1b2040'),
    drawText(44, 68, 'Order history, 99th percentile', 32, '#fff'),
    ['0 s', '1 s', '2 s'].map((label, index) => [
      drawRect(110, 420 - index * 130, 736, 2, '#ffffff28'),
      drawText(44, 428 - index * 130, label, 24, '#aab2d4'),
    ]),
    ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) =>
      drawText(136 + index * 105, 464, label, 24, '#aab2d4'),
    ),
    fillPath(`${linePath}V420H110Z`, '#5fe0b030'),
    strokePath(linePath, '#5fe0b0', 5),
  ]);
}

export const COMPUTING_IMAGES = {
  desk: drawDesk,
  keyboard: drawKeyboard,
  'latency-chart': drawLatencyChart,
};
