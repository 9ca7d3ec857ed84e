import {
  Button,
  Callout,
  CheckboxRow,
  EmptyState,
  IconButton,
  ListCard,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { DisclaimerBanner } from '../../components/DisclaimerBanner';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import type { ChecklistTemplate } from './checklist.schema';
import { useTemplate } from './checklists.store';
import { checklistStrings } from './checklists.strings';
import { RunProgress } from './components/RunProgress';
import { useChecklistRunScreen } from './useChecklistRunScreen';
import { useItemCaption } from './useItemCaption';

export function ChecklistRunScreen({ route }: ScreenProps<'ChecklistRun'>): ReactNode {
  const t = useStrings(checklistStrings);
  const template = useTemplate(route.params.templateId);
  if (!template) return <MissingRecordScreen title={t('checklist')} />;
  return <TemplateRun template={template} flightId={route.params.flightId} />;
}

interface TemplateRunProps {
  template: ChecklistTemplate;
  flightId: string | null;
}

function TemplateRun({ template, flightId }: TemplateRunProps): ReactNode {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const getItemCaption = useItemCaption();
  const viewModel = useChecklistRunScreen(template, flightId);
  const { items, summary, openEditor, restartRun } = viewModel;

  if (items.length === 0) {
    return (
      <Screen title={template.name}>
        <EmptyState
          icon="format-list-checks"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('addItems'), onPress: openEditor }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={template.name}
      actions={<IconButton icon="pencil-outline" label={t('editChecklist')} onPress={openEditor} />}
      header={<RunProgress summary={summary} />}
      footer={
        <Button
          variant={summary.isComplete ? 'solid' : 'neutral'}
          label={summary.isComplete ? tCommon('done') : t('finishLater')}
          onPress={viewModel.finishRun}
        />
      }
    >
      {viewModel.isOutdated && (
        <Callout
          message={t('templateChanged')}
          action={{ label: t('startAgain'), onPress: restartRun }}
        />
      )}
      <ListCard>
        {items.map((item) => (
          <CheckboxRow
            key={item.id}
            label={item.text}
            description={getItemCaption(item)}
            value={viewModel.checked.includes(item.id)}
            onChange={() => viewModel.toggleItem(item.id)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="tertiary">
        {viewModel.note}
      </Text>
      {items.some((item) => item.legalBasis) && <DisclaimerBanner variant="note" />}
      {viewModel.isStarted && !viewModel.isOutdated && (
        <Button variant="text" icon="restart" label={t('startAgain')} onPress={restartRun} />
      )}
    </Screen>
  );
}
