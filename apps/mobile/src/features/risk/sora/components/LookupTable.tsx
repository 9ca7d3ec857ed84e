import { Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { LookupCell } from './LookupCell';

interface LookupTableProps {
  /** States the selected cell. Screen readers read it in place of the cells. */
  label: string;
  cornerTitle: string;
  rowTitleWidth: number;
  columnTitles: readonly string[];
  rows: readonly { title: string; cells: readonly string[] }[];
  selectedRowIndex: number;
  selectedColumnIndex: number;
}

const TITLE_PROPS = { color: 'tertiary', align: 'center', maxFontSizeMultiplier: 1.1 } as const;

/** A read-only table that shows which row and column select a result. */
export function LookupTable({
  label,
  cornerTitle,
  rowTitleWidth,
  columnTitles,
  rows,
  selectedRowIndex,
  selectedColumnIndex,
}: LookupTableProps): ReactNode {
  const rowTitleStyle = { width: rowTitleWidth };
  return (
    <Stack accessible role="img" aria-label={label} gap="xs">
      <Row gap="xs" align="flex-end">
        <Text {...TITLE_PROPS} variant="label" style={rowTitleStyle}>
          {cornerTitle}
        </Text>
        {columnTitles.map((title) => (
          <Text key={title} {...TITLE_PROPS} variant="label" fill>
            {title}
          </Text>
        ))}
      </Row>
      {rows.map(({ title, cells }, rowIndex) => (
        <Row key={title} gap="xs">
          <Text {...TITLE_PROPS} variant="caption" style={rowTitleStyle}>
            {title}
          </Text>
          {cells.map((text, columnIndex) => (
            <LookupCell
              key={columnTitles[columnIndex]}
              text={text}
              isSelected={rowIndex === selectedRowIndex && columnIndex === selectedColumnIndex}
              isHighlighted={rowIndex === selectedRowIndex || columnIndex === selectedColumnIndex}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
