import { Card, IconButton, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface RemovableCardProps {
  title: string;
  removeLabel: string;
  /** Without it, the card has no title row. */
  onRemove?: () => void;
  children: ReactNode;
}

export function RemovableCard({
  title,
  removeLabel,
  onRemove,
  children,
}: RemovableCardProps): ReactNode {
  return (
    <Card>
      {onRemove && (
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
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginVertical: -spacing.sm, marginRight: -spacing.sm, marginLeft: spacing.xs },
});
