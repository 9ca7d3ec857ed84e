import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from '../primitives/Divider';
import { spacing } from '../theme/tokens';
import { Card } from './Card';

/** Rows with a divider between each pair of direct children. */
export function List({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <View {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function ListCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <List>{children}</List>
    </Card>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListCard`, for virtualized lists. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  return (
    <Card
      gap="none"
      style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  openTop: { paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
