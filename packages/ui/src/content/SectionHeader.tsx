import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';

interface SectionHeaderProps {
  title: string;
  size?: 'large' | 'small';
  /** Muted text at the end, such as a total. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  size = 'large',
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row style={action ? styles.headerWithAction : styles.header}>
      <Text role="heading" variant={size === 'large' ? 'heading' : 'rowTitle'} fill>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="tertiary">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  // Keeps the title at the same position although the 44-point action makes the row taller.
  headerWithAction: { marginBottom: -spacing.sm },
  action: { paddingHorizontal: spacing.sm, marginRight: -spacing.sm },
});
