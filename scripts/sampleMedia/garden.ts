import { createRandom } from './createRandom';
import { drawCloud, drawDaisy, drawSprig, drawTulip } from './scenery';
import {
  createSvgImage,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGradient,
  drawRect,
  drawSeries,
  fillPath,
  getCyclicColor,
  strokePath,
  type Markup,
  type SvgImage,
} from './svg';

function drawFence(topY: number, color: string): Markup {
  return [
    drawRect(0, topY + 80, 1200, 24, color),
    drawSeries(14, (index) =>
      fillPath(`M${index * 90 + 6} ${topY + 34}l32-34l32 34v420h-64Z`, color),
    ),
  ];
}

function drawCarrot(): SvgImage {
  const getRandom = createRandom(12);
  return createSvgImage(1000, 1000, [
    drawGradient(0, 0, 1000, 860, ['#a9dbe4', '#f4f3cd']),
    drawCloud(170, 200, 0.9),
    drawCloud(850, 140, 0.7),
    drawFence(480, '#fffaf0'),
    drawSeries(9, (index) => drawCircle(index * 130, 860, getRandom(80, 130), '#8dbf7b')),
    fillPath('M0 850Q500 800 1000 850V1000H0Z', '#5a3d31'),
    drawSeries(50, () =>
      drawEllipse(getRandom(0, 1000), getRandom(860, 1000), getRandom(4, 12), 4, '#7a5642'),
    ),
    drawEllipse(500, 915, 150, 18, '#00000038'),
    drawAt(500, 330, [
      [-42, 40, -20, 20, 0].map((degrees, index) =>
        drawSprig(
          0,
          10,
          290 + index * 6,
          degrees,
          getCyclicColor(['#2f7a4a', '#2f7a4a', '#4a9c5c'], index),
        ),
      ),
      fillPath(
        'M10 230L112 210C124 340 40 440-50 580Q-72 592-66 566C-30 450 10 350 10 230',
        '#e06f1e',
      ),
      fillPath(
        'M0-6C80-6 116 30 112 100Q104 160 112 216Q80 270 6 290C0 380 40 470 76 566Q78 594 56 578C-40 470-130 350-114 220Q-102 160-112 100C-116 30-80-6 0-6',
        '#f58a2c',
      ),
      strokePath(
        'M-108 90h56M108 130h-48M-106 180h40M104 66h-34M-108 290h44M-76 390h36M-18 480h26M92 310h-34',
        '#cf6218',
        6,
      ),
      strokePath('M-70 40Q-50 20-20 20', '#ffb870', 10),
    ]),
    drawDaisy(150, 800, 0.7),
    drawDaisy(850, 790, 0.8),
  ]);
}

function drawTulips(): SvgImage {
  const getRandom = createRandom(10);
  const colors = ['#e5433a', '#f9c23c', '#f48fa8', '#8a4fa8', '#f58a3c', '#fff1dc', '#d6336c'];
  return createSvgImage(1200, 800, [
    drawGradient(0, 0, 1200, 600, ['#7cc3e6', '#d9f0ee']),
    drawCloud(240, 130, 1),
    drawCloud(930, 100, 0.7),
    drawSeries(9, (index) => drawCircle(index * 150, 380, getRandom(130, 190), '#9ccb96')),
    drawRect(0, 400, 1200, 300, '#9ccb96'),
    drawFence(230, '#fffaf0'),
    drawGradient(0, 540, 1200, 260, ['#4a9463', '#1f5440']),
    drawSeries(3, (rowIndex) =>
      drawSeries(22 - rowIndex * 5, (index) =>
        drawTulip(
          (index * 1200) / (21 - rowIndex * 5) + getRandom(-14, 14),
          590 + rowIndex * 170 + getRandom(-26, 26),
          0.72 + rowIndex * 0.24,
          getRandom(-7, 7),
          getCyclicColor(colors, index * (rowIndex + 1) + rowIndex),
        ),
      ),
    ),
  ]);
}

export const GARDEN_IMAGES = { carrot: drawCarrot, tulips: drawTulips };
