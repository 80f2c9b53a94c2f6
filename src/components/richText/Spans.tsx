import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { MONOSPACE_FONT_FAMILY } from '../../styles/commonStyles';
import type { TextSpan } from '../../types/richText';
import { useRichTextContext } from './RichTextContext';

const BASELINE_CHARACTERS = '0123456789+-';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';

/** React Native cannot raise nested text, and an exponent on the baseline changes the number. */
function convertToExponent(text: string): string | null {
  if (!/^[+-]?\d+[.,]?$/.test(text)) return null;
  return text.replace(/[\d+-]/g, (character) =>
    SUPERSCRIPT_CHARACTERS.charAt(BASELINE_CHARACTERS.indexOf(character)),
  );
}

function FormattedSpan({ span }: { span: TextSpan }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSpoilerConcealed, revealSpoilers, openLink } = useRichTextContext();
  const { text, href, spoilerId } = span;

  if (isSpoilerConcealed(spoilerId)) {
    // Emoji ignore the text colour, so they would show through.
    const maskedText = text.replace(/\p{Extended_Pictographic}|\p{Regional_Indicator}/gu, 'x');
    return (
      <Text
        aria-label={t('richText.revealSpoiler')}
        onPress={() => revealSpoilers([spoilerId])}
        style={styles.concealed}
      >
        {maskedText}
      </Text>
    );
  }

  const exponent = span.isSuperscript ? convertToExponent(text) : null;
  return (
    <Text
      role={href ? 'link' : undefined}
      onPress={href ? () => openLink(href) : undefined}
      style={[
        span.isBold && styles.bold,
        span.isItalic && styles.italic,
        span.isStrikethrough && styles.strikethrough,
        span.isCode && styles.code,
        span.isSuperscript && !exponent && styles.superscript,
        spoilerId !== undefined && styles.revealed,
        href !== undefined && styles.link,
        span.highlight && styles[span.highlight],
      ]}
    >
      {exponent ?? text}
    </Text>
  );
}

/** The content of a `Text` element. An unformatted span stays a plain string. */
export function Spans({ spans }: { spans: TextSpan[] }): ReactNode {
  return spans.map((span, index) =>
    Object.keys(span).length === 1 ? span.text : <FormattedSpan key={index} span={span} />,
  );
}

const useStyles = createStyleHook(({ colors, text }) => ({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: text.smallControl.fontSize,
    backgroundColor: colors.surface,
  },
  superscript: { fontSize: text.label.fontSize },
  link: { color: colors.accent },
  concealed: { color: colors.outline, backgroundColor: colors.outline },
  revealed: { backgroundColor: colors.surface },
  match: { color: colors.text, backgroundColor: colors.match },
  activeMatch: { color: colors.onActiveMatch, backgroundColor: colors.activeMatch },
}));
