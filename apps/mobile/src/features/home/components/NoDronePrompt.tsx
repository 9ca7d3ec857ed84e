import { Button, Card, IconTile, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { homeStrings } from '../home.strings';

export function NoDronePrompt(): ReactNode {
  const t = useStrings(homeStrings);
  const navigation = useAppNavigation();
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile icon="quadcopter" tone="brand" size={52} />
        <Stack gap="xxs" fill>
          <Text role="heading" variant="heading">
            {t('noDroneTitle')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('noDroneMessage')}
          </Text>
        </Stack>
      </Row>
      <Button icon="plus" label={t('addDrone')} onPress={() => navigation.navigate('DroneForm')} />
    </Card>
  );
}
