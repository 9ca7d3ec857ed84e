import { Callout, Card, Divider, IconButton, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { flightStrings } from '../../flights/flights.strings';
import { isOverlapping } from '../flight-link.rules';
import { importStrings } from '../import-screen.strings';
import { describeLogFigures, formatLogStart } from '../log-description.rules';
import { logStrings } from '../log-import.strings';
import { DroneChoice } from './DroneChoice';
import { FileHeader } from './FileHeader';
import { FlightChoice } from './FlightChoice';
import { OutlineTile } from './OutlineTile';
import type { PlanEditorProps } from './plan-editor';
import { StartConfirmation } from './StartConfirmation';

interface PlanOptionsProps extends PlanEditorProps {
  /** True for an encrypted record, until another file supplies its track. */
  isTrackMissing: boolean;
  onAddTrack: () => void;
}

function PlanOptions({ plan, isTrackMissing, onChoose, onAddTrack }: PlanOptionsProps): ReactNode {
  const t = useStrings(importStrings);
  const tLog = useStrings(logStrings);
  const { candidate, action, log, flight, startMs } = plan;
  const isOutsideFlight =
    action === 'link_flight' && startMs !== null && !isOverlapping(flight, log);
  return (
    <>
      {isTrackMissing && (
        <Callout
          tone="brand"
          icon="lock-outline"
          title={tLog('encryptedTitle')}
          message={tLog('encryptedMessage')}
          action={{ label: tLog('addTrack'), onPress: onAddTrack }}
        />
      )}
      {candidate.content.isTruncated && <Callout message={tLog('truncatedMessage')} />}
      <StartConfirmation plan={plan} onChoose={onChoose} />
      {isOutsideFlight && <Callout message={t('outsideFlight')} />}
      {action === 'add_track' ? (
        <Callout tone="success" message={t('addsTrack')} />
      ) : (
        <View style={styles.choices}>
          <Divider />
          <FlightChoice plan={plan} onChoose={onChoose} />
          {action === 'create_flight' && (
            <>
              <Divider />
              <DroneChoice plan={plan} onChoose={onChoose} />
            </>
          )}
        </View>
      )}
    </>
  );
}

export function PlannedImportCard({
  onSkip,
  ...optionsProps
}: PlanOptionsProps & { onSkip: () => void }): ReactNode {
  const t = useStrings(importStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const { plan, onChoose } = optionsProps;
  const { content, placeName, timeZone } = plan.candidate;
  const isDuplicate = plan.action === 'duplicate';

  return (
    <Card>
      <FileHeader
        title={placeName || tFlight('unknownLocation')}
        fileName={content.fileName}
        leading={<OutlineTile outline={content.outline} />}
        trailing={
          !isDuplicate && (
            <View style={styles.skipButton}>
              <IconButton
                icon="close"
                color="tertiary"
                label={t('skipFile', { fileName: content.fileName })}
                onPress={onSkip}
              />
            </View>
          )
        }
      />
      <Stack gap="xxs">
        <Text variant="callout">
          {plan.startMs === null
            ? t('unknownStart')
            : formatLogStart(plan.startMs, timeZone, formatter)}
        </Text>
        <Text variant="callout" weight="regular" color="secondary">
          {describeLogFigures(content, formatter)}
        </Text>
      </Stack>
      {isDuplicate ? (
        <Callout
          tone="neutral"
          icon="content-duplicate"
          message={t('duplicate', { fileName: plan.log.fileName })}
          action={{ label: t('markDistinct'), onPress: () => onChoose({ isDistinct: true }) }}
        />
      ) : (
        <PlanOptions {...optionsProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { marginBottom: -spacing.md },
  skipButton: { marginVertical: -spacing.xxs, marginHorizontal: -spacing.sm },
});
