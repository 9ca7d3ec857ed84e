import { Card, type IconName, IconTile, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import { moreStrings } from './more.strings';
import { privacyStrings } from './privacy.strings';

const TOPICS = [
  { name: 'weather', icon: 'weather-windy' },
  { name: 'maps', icon: 'map-outline' },
  { name: 'traffic', icon: 'airplane' },
  { name: 'campus', icon: 'school-outline' },
  { name: 'cloudBackup', icon: 'cloud-outline' },
  { name: 'files', icon: 'export-variant' },
] as const satisfies readonly { name: string; icon: IconName }[];

export function PrivacyScreen(): ReactNode {
  const t = useStrings(privacyStrings);
  const tMore = useStrings(moreStrings);
  return (
    <Screen title={tMore('privacy')}>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('heading')}
        </Text>
        <Text color="secondary">{t('intro')}</Text>
      </Stack>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} gap="sm">
          <Row gap="md">
            <IconTile icon={icon} tone="brand" />
            <Text role="heading" variant="rowTitle" fill>
              {t(`${name}.title`)}
            </Text>
          </Row>
          <Text variant="callout" weight="regular" color="secondary">
            {t(`${name}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
