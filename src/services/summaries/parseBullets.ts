/** An ASCII marker needs a following space, which excludes "-5 °C", "**Title**" and "3.5 m". */
const BULLET_MARKER_PATTERN = /^(?:[-*+–—]\s+|[•・●]\s*|\d{1,2}(?:[.)]\s+|[、．]\s*))/;

/** Returns the distinct items of the list in `reply`, without markers or Markdown bold. */
export function parseBullets(reply: string): string[] {
  const bullets = reply
    .split('\n')
    .map((line) => line.replaceAll('**', '').trim())
    .filter((line) => BULLET_MARKER_PATTERN.test(line))
    .map((line) => line.replace(BULLET_MARKER_PATTERN, ''))
    .filter((bullet) => bullet !== '');
  return [...new Set(bullets)];
}
