import {
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawMirrored,
  drawRect,
  drawSeries,
  fillPath,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

const WHITE = '#fffaf0';
const GOLD = '#ffd166';

function drawIcon(backgroundColor: string, symbol: Markup): SvgImage {
  return createSvgImage(192, 192, [
    drawRect(0, 0, 192, 192, backgroundColor),
    drawAt(96, 96, symbol),
  ]);
}

export const ICON_IMAGES: Record<string, () => SvgImage> = {
  'icon-science': () =>
    drawIcon('#12909c', [
      fillPath('M-26 6H26L44 42H-44Z', GOLD),
      strokePath('M-20-52H20M-13-52V-16L-44 36Q-47 46-36 46H36Q47 46 44 36L13-16V-52', WHITE, 9),
      drawCircle(-8, 28, 5, WHITE),
      drawCircle(10, 19, 4, WHITE),
    ]),
  'icon-books': () =>
    drawIcon(
      '#a8423f',
      drawMirrored([
        fillPath('M0-24H62V44H0Z', GOLD),
        fillPath('M2-30Q26-48 54-40V32Q26 26 2 42Z', WHITE),
        strokePath('M15-16Q28-24 42-22M15 0Q28-8 42-6M15 16Q28 8 42 10', '#d9a79a', 4),
      ]),
    ),
  'icon-aww': () =>
    drawIcon('#ee7f8f', [
      fillPath('M0-6C22-6 26 12 38 24C50 48 24 54 0 46C-24 54-50 48-38 24C-26 12-22-6 0-6', WHITE),
      drawMirrored([
        drawAt(19, -34, drawEllipse(0, 0, 14, 20, WHITE), 1, 10),
        drawAt(48, -8, drawEllipse(0, 0, 12, 17, WHITE), 1, 28),
      ]),
    ]),
  'icon-news': () =>
    drawIcon('#2f5fb3', [
      drawRect(-50, -44, 100, 88, WHITE, 10),
      drawRect(-38, -32, 76, 14, '#22386b', 3),
      drawRect(-38, -8, 34, 38, '#f2a93b', 3),
      strokePath('M8-4H36M8 11H36M8 26H36', '#8fa6d1', 6),
    ]),
  'icon-space': () =>
    drawIcon('#28235f', [
      drawAt(
        0,
        0,
        [
          strokePath('M-64 0a64 17 0 0 1 128 0', WHITE, 7),
          drawCircle(0, 0, 37, '#f5b657'),
          strokePath('M-64 0a64 17 0 0 0 128 0', WHITE, 7),
        ],
        1,
        -22,
      ),
      drawCircle(-40, -48, 4, WHITE),
      drawCircle(44, 46, 3, WHITE),
    ]),
  'icon-askhistorians': () =>
    drawIcon('#96683a', [
      fillPath('M-54-24L0-58L54-24Z', WHITE),
      drawSeries(4, (index) => drawRect(-44 + index * 25, -17, 13, 48, WHITE, 2)),
      drawRect(-52, 36, 104, 12, GOLD, 3),
    ]),
  'icon-hiking': () =>
    drawIcon('#ee8f4a', [
      drawCircle(40, -40, 18, '#ffeab0'),
      fillPath('M-110 96L-16-46L26 18L44-4L112 96Z', '#38406e'),
      fillPath('M-16-46L10-6L-6-12L-16 2L-26-12L-42-6Z', WHITE),
    ]),
  'icon-cooking': () =>
    drawIcon('#dc4a33', [
      strokePath('M24-24L54-54', '#2b2230', 16),
      drawCircle(-8, 8, 52, '#2b2230'),
      fillPath('M-42 4C-44-24-14-30 4-24S32 4 24 22S-6 46-22 38S-40 20-42 4', WHITE),
      drawCircle(-8, 7, 15, '#ffb21e'),
    ]),
  'icon-programming': () =>
    drawIcon('#5b4fc9', [
      drawMirrored(strokePath('M32-26L58 0L32 26', WHITE, 12)),
      strokePath('M10-38L-10 38', GOLD, 12),
    ]),
  'icon-gardening': () =>
    drawIcon('#3a8f55', [
      strokePath('M0 48V0', WHITE, 9),
      fillPath('M0 12C-40 16-56-10-54-34C-20-36 0-20 0 12', WHITE),
      fillPath('M0 0C-2-36 22-54 54-50C56-18 36 2 0 0', '#d7f0a2'),
      strokePath('M-28 50H28', GOLD, 10),
    ]),
};
