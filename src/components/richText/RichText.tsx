import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { getListMarker } from '../../services/richText/convertToPlainText';
import { commonStyles, MONOSPACE_FONT_FAMILY } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import type { RichTextBlock } from '../../types/richText';
import { AppText } from '../ui/AppText';
import { HorizontalScroll } from './HorizontalScroll';
import { MediaBlock } from './MediaBlock';
import { RichTextContext, type RichTextControls } from './RichTextContext';
import { Spans } from './Spans';
import { TableBlock } from './TableBlock';

interface TextAppearance {
  variant: 'body' | 'longText';
  color?: ColorName;
}

interface RichTextProps extends TextAppearance {
  blocks: RichTextBlock[];
  controls: RichTextControls;
}

const HEADING_VARIANTS = {
  body: { major: 'heading', minor: 'name' },
  longText: { major: 'detailTitle', minor: 'heading' },
} as const;

function Block({ block, ...appearance }: TextAppearance & { block: RichTextBlock }): ReactNode {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return (
        <AppText {...appearance}>
          <Spans spans={block.spans} />
        </AppText>
      );
    case 'heading':
      return (
        <AppText
          color={appearance.color}
          variant={HEADING_VARIANTS[appearance.variant][block.level <= 2 ? 'major' : 'minor']}
        >
          <Spans spans={block.spans} />
        </AppText>
      );
    case 'code':
      return (
        <HorizontalScroll style={styles.codeFrame}>
          <AppText variant="metadata" style={styles.code}>
            <Spans spans={block.spans} />
          </AppText>
        </HorizontalScroll>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <Blocks blocks={block.blocks} variant={appearance.variant} color="secondaryText" />
        </View>
      );
    case 'list':
      return (
        <View style={styles.list}>
          {block.items.map((item, index) => (
            <View key={index} style={styles.listItem}>
              <AppText variant={appearance.variant} color="secondaryText" style={styles.listMarker}>
                {getListMarker(block, index)}
              </AppText>
              <View style={commonStyles.fill}>
                <Blocks blocks={item} {...appearance} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'table':
      return <TableBlock rows={block.rows} />;
    case 'media':
      return <MediaBlock item={block.item} spoilerId={block.spoilerId} />;
    case 'rule':
      return <View style={styles.rule} />;
  }
}

function Blocks({ blocks, ...appearance }: Omit<RichTextProps, 'controls'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles[appearance.variant]}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} {...appearance} />
      ))}
    </View>
  );
}

export function RichText({ controls, ...blocksProps }: RichTextProps): ReactNode {
  return (
    <RichTextContext value={controls}>
      <Blocks {...blocksProps} />
    </RichTextContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  body: { gap: spacing.sm },
  longText: { gap: spacing.md },
  codeFrame: { borderRadius: radius.sm, backgroundColor: colors.surface },
  code: { padding: spacing.md, fontFamily: MONOSPACE_FONT_FAMILY, fontWeight: '400' },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.outline },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', gap: 6 },
  listMarker: { minWidth: 16, textAlign: 'center', fontVariant: ['tabular-nums'] },
  rule: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.separator },
}));
