import {
  Card,
  DetailRow,
  Icon,
  IconButton,
  ListCard,
  Row,
  spacing,
  Stack,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useConfirmDeletion } from '../../components/useConfirmDeletion';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabase, useRecord } from '../../storage/useDatabase';
import { summarizeRun } from './checklist-run.rules';
import { removeRun } from './checklist-run.service';
import { type ChecklistItem, type ChecklistRun, checklistRunCollection } from './checklist.schema';
import { checklistStrings } from './checklists.strings';
import { RunProgress } from './components/RunProgress';
import { useItemCaption } from './useItemCaption';
import { useRunFlight } from './useRunFlight';

/** A run as it was recorded. A run that belongs to a flight is deleted only with that flight. */
export function ChecklistRecordScreen({
  route,
  navigation,
}: ScreenProps<'ChecklistRecord'>): ReactNode {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const { formatDateTime } = useFormatter();
  const database = useDatabase();
  const save = useSaveAction();
  const confirmDeletion = useConfirmDeletion();
  const run = useRecord(checklistRunCollection, route.params.runId);
  const { flight, timeZone } = useRunFlight({ flightId: run?.flightId ?? null });
  if (!run) return <MissingRecordScreen title={t('checklist')} />;

  async function deleteRun(deletedRun: ChecklistRun): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('deleteRunTitle'),
      message: t('deleteRunMessage'),
    });
    if (isConfirmed && (await save(() => removeRun(database, deletedRun)))) navigation.goBack();
  }

  return (
    <Screen
      title={run.templateName}
      actions={
        !flight && (
          <IconButton
            icon="trash-can-outline"
            label={tCommon('delete')}
            onPress={() => deleteRun(run)}
          />
        )
      }
    >
      <Card>
        <RunProgress summary={summarizeRun(run)} isReadOnly />
      </Card>
      <ListCard>
        <DetailRow label={t('started')} value={formatDateTime(run.startedAt, timeZone)} />
        {run.completedAt !== null && (
          <DetailRow label={t('completed')} value={formatDateTime(run.completedAt, timeZone)} />
        )}
        <DetailRow
          label={t('flight')}
          value={
            flight ? flight.placeName || formatDateTime(flight.startAt, timeZone) : t('noFlight')
          }
        />
      </ListCard>
      <ListCard>
        {run.items.map((item) => (
          <RecordedItem key={item.id} item={item} isChecked={run.checked.includes(item.id)} />
        ))}
      </ListCard>
    </Screen>
  );
}

function RecordedItem({ item, isChecked }: { item: ChecklistItem; isChecked: boolean }): ReactNode {
  const t = useStrings(checklistStrings);
  const getItemCaption = useItemCaption();
  const uncheckedColor = item.required ? 'warning' : 'tertiary';
  const caption = [!isChecked && t('unchecked'), getItemCaption(item)].filter(Boolean).join(' · ');
  return (
    <Row
      accessible
      aria-label={`${item.text}, ${t(isChecked ? 'checked' : 'unchecked')}`}
      gap="md"
      style={styles.item}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'minus-circle-outline'}
        color={isChecked ? 'success' : uncheckedColor}
      />
      <Stack gap="xxs" fill>
        <Text weight="medium">{item.text}</Text>
        {caption !== '' && (
          <Text variant="caption" color={isChecked ? 'tertiary' : uncheckedColor}>
            {caption}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.md } });
