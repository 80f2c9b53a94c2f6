import type * as SkiaModule from '@shopify/react-native-skia';
import type { SkData, SkParagraph } from '@shopify/react-native-skia';
import { FONT_FAMILY } from '../../styles/tokens';

export type ParagraphFactory = (
  runs: { text: string; color: string; isBold?: boolean }[],
  style: { fontSize: number; lineHeight: number },
) => SkParagraph;

/** Bounds the bitmap of a comment that consists mostly of line breaks. */
const MAX_LINE_COUNT = 120;
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** On a phone, Skia draws the characters that `fonts` lack with the system's fallback fonts. */
export function createParagraphFactory(
  { Skia, FontWeight, TextAlign, TextDirection }: typeof SkiaModule,
  fonts: SkData[],
): ParagraphFactory {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const [index, font] of fonts.entries()) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(font);
    if (!typeface) throw new Error(`fonts[${index}] is not a valid font file`);
    fontProvider.registerFont(typeface, FONT_FAMILY);
  }

  return (runs, { fontSize, lineHeight }) => {
    const isRightToLeft = RIGHT_TO_LEFT_START_PATTERN.test(runs[0]?.text ?? '');
    const builder = Skia.ParagraphBuilder.Make(
      {
        maxLines: MAX_LINE_COUNT,
        ellipsis: '…',
        textAlign: TextAlign.Start,
        textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
      },
      fontProvider,
    );
    for (const { text, color, isBold } of runs) {
      builder.pushStyle({
        color: Skia.Color(color),
        fontFamilies: [FONT_FAMILY],
        fontSize,
        fontStyle: { weight: isBold ? FontWeight.Bold : FontWeight.Normal },
        heightMultiplier: lineHeight / fontSize,
      });
      builder.addText(text).pop();
    }
    return builder.build();
  };
}
