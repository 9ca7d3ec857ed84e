import { MIN_TOUCH_TARGET, Pressable, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../components/useOpenLink';
import { useStrings } from '../../i18n/useLocale';
import { weatherCreditStrings } from './weather-credit.strings';

const LINKS = [
  { labelKey: 'provider', url: 'https://open-meteo.com/' },
  { labelKey: 'licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

/** The links that the data licence requires on every screen that shows weather. */
export function WeatherCredit({ isCentered = false }: { isCentered?: boolean }): ReactNode {
  const t = useStrings(weatherCreditStrings);
  const openLink = useOpenLink();

  return (
    <Row justify={isCentered ? 'center' : 'flex-start'} style={styles.row}>
      {LINKS.map(({ labelKey, url }) => (
        <Pressable
          key={url}
          role="link"
          aria-label={t(labelKey)}
          onPress={() => openLink(url)}
          style={[styles.link, labelKey === 'provider' && styles.shrinkingLink]}
        >
          <Text variant="label" color="tertiary" style={styles.linkText}>
            {t(labelKey)}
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
