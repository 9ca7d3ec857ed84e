import type { LessonBlock } from '@hoverbook/core/lesson-block';
import { defineStyles, List, radius, Row, spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { RichText } from './RichText';

const MIN_COLUMN_WIDTH = 116;

type TableRows = Extract<LessonBlock, { type: 'table' }>['rows'];

/** Scrolls horizontally if its columns do not fit. */
export function LessonTable({ rows }: { rows: TableRows }): ReactNode {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnCount = Math.max(...rows.map((row) => row.cells.length));
  const width = Math.max(
    windowWidth - 2 * spacing.gutter,
    columnCount * MIN_COLUMN_WIDTH * fontScale,
  );

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.table}>
      <List style={{ width }}>
        {rows.map(({ cells }, rowIndex) => (
          <Row key={rowIndex} align="flex-start" style={styles.row}>
            {cells.map(({ spans, isHeader }, cellIndex) => (
              <RichText
                key={cellIndex}
                spans={spans}
                variant="callout"
                weight={isHeader ? 'semibold' : 'regular'}
                fill
              />
            ))}
          </Row>
        ))}
      </List>
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  table: { flexGrow: 0, borderRadius: radius.button, backgroundColor: colors.surface },
  row: { padding: spacing.md },
}));
