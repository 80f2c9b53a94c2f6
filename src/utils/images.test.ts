import { selectPreview } from './images';

const previews = [108, 320, 640, 1080, 4000].map((width) => ({
  url: String(width),
  width,
  height: width / 2,
}));

it.each([
  [300, 150, 320],
  [216, 216, 640],
  [1800, 900, 1080],
])('covers %i x %i pixels with the preview of width %i', (width, height, expectedWidth) => {
  expect(selectPreview(previews, width, height).width).toBe(expectedWidth);
});
