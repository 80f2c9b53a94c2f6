import { createHash } from 'node:crypto';

export interface SvgImage {
  width: number;
  height: number;
  svg: string;
}

export interface Animation {
  durationSeconds: number;
  framesPerSecond: number;
  /** `progress` runs from 0 to 1, and the frames at both ends are equal. */
  drawFrame: (progress: number) => SvgImage;
}

export type Markup = string | Markup[];
export type Point = [x: number, y: number];

export const FONT_FAMILY = 'Inter';
export const FULL_TURN_RADIANS = 2 * Math.PI;

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

/** Equal definitions get equal IDs, so a repeated definition is harmless. */
function createDefinitionId(definition: string): string {
  return `id${createHash('sha1').update(definition).digest('hex')}`;
}

export function createSvgImage(width: number, height: number, content: Markup): SvgImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${joinMarkup(content)}</svg>`;
  return { width, height, svg };
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(
  pathData: string,
  color: string,
  width: number,
  dashArray = 'none',
): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashArray}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(x: number, y: number, text: string, size: number, fill: string): string {
  return `<text x="${x}" y="${y}" font-family="${FONT_FAMILY}" font-weight="600" font-size="${size}" fill="${fill}">${text}</text>`;
}

function drawStops(colors: string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

/** Draws a rectangle whose `colors` run from top to bottom. */
export function drawGradient(
  x: number,
  y: number,
  width: number,
  height: number,
  colors: string[],
): Markup {
  const id = createDefinitionId(`linear${colors.join()}`);
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${drawStops(colors)}</linearGradient>`,
    drawRect(x, y, width, height, `url(#${id})`),
  ];
}

/** `color` is a six-digit hex colour. */
export function drawGlow(x: number, y: number, radius: number, color: string): Markup {
  const id = createDefinitionId(`radial${color}`);
  const stops = drawStops([`${color}99`, `${color}30`, `${color}00`]);
  return [
    `<radialGradient id="${id}">${stops}</radialGradient>`,
    drawCircle(x, y, radius, `url(#${id})`),
  ];
}

/** Draws `content` with its origin at (`x`, `y`). A negative `scale` mirrors it horizontally. */
export function drawAt(x: number, y: number, content: Markup, scale = 1, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})">${joinMarkup(content)}</g>`;
}

/** Draws `content` and its mirror image about x = 0. */
export function drawMirrored(content: Markup): Markup {
  return [content, drawAt(0, 0, content, -1)];
}

export function applyOpacity(opacity: number, content: Markup): string {
  return `<g opacity="${opacity}">${joinMarkup(content)}</g>`;
}

export function applyClip(shape: string, content: Markup): string {
  const id = createDefinitionId(shape);
  return `<clipPath id="${id}">${shape}</clipPath><g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}

export function drawSeries(count: number, drawItem: (index: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

/** Draws `count` copies of `content`, rotated evenly about the origin. */
export function drawRadial(count: number, content: Markup): Markup {
  return drawSeries(count, (index) => drawAt(0, 0, content, 1, (index * 360) / count));
}

export function getCyclicColor(colors: string[], index: number): string {
  return colors[index % colors.length] ?? 'none';
}
