import { MIN_TOUCH_TARGET, Pressable, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from './useOpenLink';

interface CreditLink {
  label: string;
  url: string;
}

interface CreditLinksProps {
  provider: CreditLink;
  licence: CreditLink;
  isCentered?: boolean;
}

/** Links the provider and the licence of the data on screen. */
export function CreditLinks({
  provider,
  licence,
  isCentered = false,
}: CreditLinksProps): ReactNode {
  const openLink = useOpenLink();
  return (
    <Row justify={isCentered ? 'center' : 'flex-start'} style={styles.row}>
      {[provider, licence].map((link) => (
        <Pressable
          key={link.url}
          role="link"
          aria-label={link.label}
          onPress={() => openLink(link.url)}
          style={[styles.link, link === provider && styles.shrinkingLink]}
        >
          <Text variant="label" color="tertiary" style={styles.linkText}>
            {link.label}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the surrounding gaps.
  row: { marginVertical: -spacing.md },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  shrinkingLink: { flexShrink: 1 },
  linkText: { textDecorationLine: 'underline' },
});
