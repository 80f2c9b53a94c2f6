import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { createBorder, createBottomHairline } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import type { TableRow } from '../../types/richText';
import { AppText } from '../ui/AppText';
import { HorizontalScroll } from './HorizontalScroll';
import { Spans } from './Spans';

const MIN_COLUMN_LENGTH = 4;
const MAX_COLUMN_LENGTH = 26;
const CHARACTER_WIDTH_PER_FONT_SIZE = 0.64;
const CELL_PADDING = 10;

/** Estimates each column's width from its longest cell, since rows are laid out independently. */
function getColumnWidths(rows: TableRow[], fontSize: number): number[] {
  const columnLengths: number[] = [];
  for (const { cells } of rows) {
    for (const [index, { spans }] of cells.entries()) {
      const length = spans.reduce((total, span) => total + span.text.length, 0);
      columnLengths[index] = Math.max(columnLengths[index] ?? MIN_COLUMN_LENGTH, length);
    }
  }
  const characterWidth = fontSize * CHARACTER_WIDTH_PER_FONT_SIZE;
  return columnLengths.map(
    (length) => Math.min(length, MAX_COLUMN_LENGTH) * characterWidth + 2 * CELL_PADDING,
  );
}

export function TableBlock({ rows }: { rows: TableRow[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnWidths = getColumnWidths(rows, useAppTheme().text.metadata.fontSize * fontScale);

  return (
    <HorizontalScroll style={styles.frame}>
      {rows.map(({ isHeader, cells }, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.row,
            isHeader && styles.headerRow,
            rowIndex < rows.length - 1 && styles.separator,
          ]}
        >
          {columnWidths.map((width, index) => (
            <AppText
              key={index}
              variant={isHeader ? 'metadataName' : 'metadata'}
              style={[styles.cell, { width, textAlign: cells[index]?.align }]}
            >
              <Spans spans={cells[index]?.spans ?? []} />
            </AppText>
          ))}
        </View>
      ))}
    </HorizontalScroll>
  );
}

const useStyles = createStyleHook((theme) => ({
  frame: createBorder(theme, radius.sm),
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: theme.colors.surface },
  separator: createBottomHairline(theme),
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));
