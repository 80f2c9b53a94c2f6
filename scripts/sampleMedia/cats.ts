import { drawCloud, drawPottedPlant } from './scenery';
import {
  applyClip,
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGradient,
  drawMirrored,
  drawRect,
  drawSeries,
  fillPath,
  getCyclicColor,
  strokePath,
  type Animation,
  type Markup,
  type SvgImage,
} from './svg';

interface Coat {
  fur: string;
  shade: string;
  bib: string;
  iris: string;
}

const INK = '#2b2230';
const GINGER_COAT: Coat = { fur: '#f09a43', shade: '#d4742a', bib: '#fff1dc', iris: '#a9c95a' };
const GREY_COAT: Coat = { fur: '#9aa1b0', shade: '#717889', bib: '#eef0f4', iris: '#f2c14e' };
const CREAM_COAT: Coat = { fur: '#f6d7a6', shade: '#e3b273', bib: '#fffaf0', iris: '#7cc0e4' };
const TUXEDO_COAT: Coat = { fur: '#34323f', shade: '#2b2935', bib: '#fffaf0', iris: '#b5d96a' };

function drawCatEye(x: number, coat: Coat, openness: number): Markup {
  if (openness < 0.2) {
    return strokePath(`M${x - 28} 4q28 26 56 0`, INK, 7);
  }
  const outline = drawEllipse(x, 2, 32, 33 * openness, coat.iris);
  return [
    drawEllipse(x, 0, 35, 33 * openness + 4, INK),
    outline,
    applyClip(outline, [
      drawEllipse(x, 2, 22, 26, INK),
      drawCircle(x + 10, -10, 9, '#fff'),
      drawCircle(x - 9, 14, 4, '#ffffffb0'),
    ]),
  ];
}

function drawCatHead(coat: Coat, eyeOpenness: number): Markup {
  return [
    drawMirrored([
      fillPath('M36-112Q90-184 136-192Q164-130 146-44Z', coat.fur),
      fillPath('M72-106Q100-150 126-160Q140-122 132-76Z', '#f3a6a0'),
    ]),
    fillPath(
      'M0-126C96-126 156-66 160 6L178 30L158 38L168 62L144 64C112 112 56 124 0 124C-56 124-112 112-144 64L-168 62L-158 38L-178 30L-160 6C-156-66-96-126 0-126',
      coat.fur,
    ),
    drawMirrored(
      fillPath(
        'M-1-126H12L0-58ZM28-124L50-119L30-70ZM157-14L160 8L116 4ZM158 34L152 54L116 34Z',
        coat.shade,
      ),
    ),
    fillPath('M0-14C14 30 84 44 84 84Q66 124 0 124Q-66 124-84 84C-84 44-14 30 0-14', coat.bib),
    drawCatEye(-68, coat, eyeOpenness),
    drawCatEye(68, coat, eyeOpenness),
    fillPath('M-16 42Q0 35 16 42Q12 56 0 61Q-12 56-16 42', '#e8807f'),
    drawMirrored([
      strokePath('M0 60C0 84 26 88 34 72', '#6b4a4a', 4.5),
      strokePath('M76 62Q140 44 212 54M78 76Q140 72 204 92', '#ffffffd0', 3),
    ]),
  ];
}

/** The origin is on the ground between the front paws. */
function drawSittingCat(coat: Coat, headDegrees: number, eyeOpenness = 1): Markup {
  const tailPath = 'M120-30C250-10 270-110 236-170S230-260 262-270';
  return [
    strokePath(tailPath, coat.fur, 48),
    drawCircle(262, -270, 25, coat.bib),
    drawMirrored([
      drawEllipse(104, -84, 72, 84, coat.shade),
      drawEllipse(136, -16, 48, 22, coat.bib),
    ]),
    fillPath('M-92-330C-140-230-146-100-104-4H104C146-100 140-230 92-330Z', coat.fur),
    drawMirrored(fillPath('M121-240L127-212L84-216ZM131-184L133-156L92-166Z', coat.shade)),
    fillPath('M-74-310Q-80-220-40-180L-30-192L0-140L30-192L40-180Q80-220 74-310Z', coat.bib),
    fillPath('M0-124Q16-70 12-4H-12Q-16-70 0-124', coat.shade),
    drawMirrored([
      drawEllipse(50, -14, 44, 27, coat.bib),
      strokePath('M38-8V8M62-8V8', '#00000028', 4),
    ]),
    drawAt(0, -385, drawCatHead(coat, eyeOpenness), 1.08, headDegrees),
  ];
}

function drawCatWindowsill(): SvgImage {
  const houses = drawSeries(5, (index) =>
    drawAt(180 + index * 172, 400 + (index % 2) * 36, [
      drawRect(116, -84, 22, 60, '#c99a8c'),
      drawRect(0, 0, 172, 400, getCyclicColor(['#f1c3ae', '#f8e6c4', '#b9d3d0'], index)),
      fillPath('M-6 2L26-58H146L178 2Z', '#8e9bb5'),
      drawSeries(6, (windowIndex) =>
        drawRect(
          30 + (windowIndex % 2) * 72,
          36 + Math.floor(windowIndex / 2) * 96,
          40,
          58,
          '#ffffffb0',
          3,
        ),
      ),
    ]),
  );
  const curtain = [
    fillPath('M600 0H370Q380 330 520 520Q470 640 480 800H600Z', '#d9604c'),
    strokePath(
      'M440 0Q450 300 545 510M520 0Q520 300 568 510M548 550Q520 660 530 790',
      '#bd4a3c',
      9,
    ),
    drawRect(508, 508, 100, 26, '#f2c14e', 13),
  ];
  return createSvgImage(1200, 900, [
    drawRect(0, 0, 1200, 900, '#2f6569'),
    drawRect(156, 36, 888, 740, '#fffaf0', 8),
    applyClip(drawRect(184, 64, 832, 690, '#000'), [
      drawGradient(184, 64, 832, 690, ['#9ed4ea', '#fdf0d2']),
      drawCloud(350, 190, 0.9),
      drawCloud(860, 290, 0.7),
      houses,
    ]),
    strokePath('M461 64V760M739 64V760M184 300H1016', '#fffaf0', 14),
    drawAt(600, 0, drawMirrored(curtain)),
    drawRect(100, 800, 1000, 26, '#00000028'),
    drawRect(80, 752, 1040, 54, '#f3e7d0', 10),
    drawEllipse(620, 776, 230, 16, '#00000018'),
    drawPottedPlant(250, 772, 1.15, '#34466e'),
    drawAt(620, 764, drawSittingCat(GINGER_COAT, -4, 0.72), 1.02),
  ]);
}

function drawPortrait(wallColor: string, floorColor: string, subject: Markup): SvgImage {
  const bunting = drawSeries(9, (index) =>
    drawAt(
      index * 100,
      84 - (index - 4) ** 2 * 4,
      fillPath('M-36 0H36L0 62Z', getCyclicColor(['#fffaf0', '#e9705c', '#34698a'], index)),
      1,
      (4 - index) * 4.5,
    ),
  );
  return createSvgImage(800, 800, [
    drawRect(0, 0, 800, 800, wallColor),
    drawCircle(400, 450, 290, '#ffffff38'),
    strokePath('M0 20Q400 148 800 20', '#fffaf0', 4),
    bunting,
    drawRect(0, 660, 800, 140, floorColor),
    drawEllipse(400, 738, 230, 24, '#00000020'),
    drawAt(400, 730, subject, 0.92),
  ]);
}

function drawPepper(): SvgImage {
  const yarn = drawAt(-290, -40, [
    strokePath('M20 50Q120 90 220 70', '#d9493a', 6),
    drawCircle(0, 0, 60, '#d9493a'),
    strokePath(
      'M-50-26Q0-30 40 40M-30-48Q30-40 54 18M-56 2Q-10 0 16 54M-44 34Q-26 30-14 54',
      '#f58a76',
      5,
    ),
  ]);
  return drawPortrait('#f7cd6b', '#e3a948', [drawSittingCat(GREY_COAT, 11), yarn]);
}

function drawDomino(): SvgImage {
  const bowTie = drawAt(
    8,
    -240,
    [drawMirrored(fillPath('M0 0L62-32Q76 0 62 32Z', '#d9493a')), drawCircle(0, 0, 15, '#b5352c')],
    1,
    -5,
  );
  return drawPortrait('#f5b5ae', '#e2918d', [drawSittingCat(TUXEDO_COAT, -8), bowTie]);
}

function drawCrumpetFrame(progress: number): SvgImage {
  const eyeOpenness = Math.min(1, Math.max(0, Math.abs(progress - 0.6) * 7 - 0.7));
  return drawPortrait('#8fc9c0', '#66aaa5', drawSittingCat(CREAM_COAT, 4, eyeOpenness));
}

export const CAT_IMAGES = {
  'cat-windowsill': drawCatWindowsill,
  'kitten-pepper': drawPepper,
  'kitten-domino': drawDomino,
};

export const KITTEN_ANIMATION: Animation = {
  durationSeconds: 3,
  framesPerSecond: 10,
  drawFrame: drawCrumpetFrame,
};
