import fc from 'fast-check';
import { splitTextByTokenCount } from './splitTextByTokenCount';

const mixedText = fc
  .array(
    fc.tuple(fc.constantFrom('word ', 'End. ', 'x', '\n', '港', '。', 'мир ', '👍🏽'), fc.nat(900)),
  )
  .map((runs) => runs.map(([unit, repeatCount]) => unit.repeat(repeatCount)).join(''));

describe('splitTextByTokenCount', () => {
  it('keeps text within the limit as one chunk', () => {
    expect(splitTextByTokenCount('One. Two.', 3000)).toEqual(['One. Two.']);
  });

  it('ends each chunk at the end of a sentence', () => {
    const chunks = splitTextByTokenCount('The harbour reopened. '.repeat(501), 3000);

    expect(chunks.map((chunk) => chunk.slice(-10))).toEqual(['reopened. ', 'reopened. ']);
  });

  it('counts a CJK character as one token', () => {
    const chunks = splitTextByTokenCount('港'.repeat(12_000), 3000);

    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThanOrEqual(3000);
  });

  it.each(['𠮷', '👩‍👩‍👧', 'か\u3099'])('never splits the character %s', (character) => {
    const chunks = splitTextByTokenCount(character.repeat(2001), 1200);

    expect(chunks.map((chunk) => chunk.replaceAll(character, '')).join('')).toBe('');
  });

  it('loses no text', () => {
    fc.assert(
      fc.property(mixedText, (text) => {
        expect(splitTextByTokenCount(text, 1200).join('')).toBe(text);
      }),
    );
  });

  it('makes no chunk of 400 characters or fewer from a longer text', () => {
    fc.assert(
      fc.property(mixedText, (text) => {
        fc.pre(text.length > 400);
        const chunkLengths = splitTextByTokenCount(text, 1200).map((chunk) => chunk.length);

        expect(Math.min(...chunkLengths)).toBeGreaterThan(400);
      }),
    );
  });
});
