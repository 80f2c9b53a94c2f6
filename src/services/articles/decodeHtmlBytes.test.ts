import { decodeHtmlBytes } from './decodeHtmlBytes';

const SHIFT_JIS_BYTES = [0x93, 0xfa, 0x96, 0x7b];
const WINDOWS_1251_BYTES = [0xcc, 0xe8, 0xf0];

function prefixBytes(markup: string, bytes: number[]): Uint8Array {
  return Uint8Array.from([...new TextEncoder().encode(markup), ...bytes]);
}

describe('decodeHtmlBytes', () => {
  it.each([
    ['text/html; charset=Shift_JIS', SHIFT_JIS_BYTES, '日本'],
    ['text/html;charset="windows-1251"', WINDOWS_1251_BYTES, 'Мир'],
    ['text/html', [0xc3, 0xa9], 'é'],
    ['text/html; charset=unknown', [0xc3, 0xa9], 'é'],
  ])('decodes a body of type %s', (contentType, bytes, expectedText) => {
    expect(decodeHtmlBytes(Uint8Array.from(bytes), contentType)).toBe(expectedText);
  });

  it('uses the meta charset when the header names none', () => {
    const bytes = prefixBytes('<meta charset="shift_jis">', SHIFT_JIS_BYTES);

    expect(decodeHtmlBytes(bytes, 'text/html')).toContain('日本');
  });

  it('prefers the header to the meta charset', () => {
    const bytes = prefixBytes('<meta charset="utf-8">', WINDOWS_1251_BYTES);

    expect(decodeHtmlBytes(bytes, 'text/html; charset=windows-1251')).toContain('Мир');
  });

  it.each([
    ['UTF-8', [0xef, 0xbb, 0xbf, 0xc3, 0xa9]],
    ['UTF-16LE', [0xff, 0xfe, 0xe9, 0x00]],
  ])('prefers a %s byte-order mark to the header', (_encoding, bytes) => {
    expect(decodeHtmlBytes(Uint8Array.from(bytes), 'text/html; charset=windows-1251')).toBe('é');
  });
});
