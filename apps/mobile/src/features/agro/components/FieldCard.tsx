import { Card, IconButton, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Clips the rows of suggestions that scroll to its edges. */
export function FieldCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

interface FieldCardTitleProps {
  title: string;
  removeLabel: string;
  onRemove: () => void;
}

export function FieldCardTitle({ title, removeLabel, onRemove }: FieldCardTitleProps): ReactNode {
  return (
    <Row style={styles.titleRow}>
      <Text role="heading" variant="rowTitle" fill>
        {title}
      </Text>
      <IconButton
        icon="trash-can-outline"
        color="tertiary"
        label={removeLabel}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  titleRow: { marginVertical: -spacing.sm, marginRight: -spacing.sm, marginLeft: spacing.xs },
});
