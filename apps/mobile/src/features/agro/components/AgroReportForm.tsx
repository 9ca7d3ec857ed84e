import { Button, Callout } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen';
import { Screen } from '../../../components/Screen';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { AgroReportTarget } from '../../../navigation/agro.routes';
import { useDependencies } from '../../../platform/useDependencies';
import { useDatabase } from '../../../storage/useDatabase';
import { openDraft, type OpenedDraft } from '../agro-draft.service';
import { agroFormStrings } from '../agro-form.strings';
import { useAgroForm } from '../useAgroForm';
import { ConditionFields } from './ConditionFields';
import { LegalRecordFields } from './LegalRecordFields';
import { LinkedFlightsField } from './LinkedFlightsField';
import { RunningTotal } from './RunningTotal';
import { SameJobPrompt } from './SameJobPrompt';
import { TreatmentFields } from './TreatmentFields';

interface FormOptions {
  title: string;
  onSaved: (reportId: string) => void;
}

function DraftForm({
  openedDraft,
  title,
  onSaved,
  isNew,
}: FormOptions & { openedDraft: OpenedDraft; isNew: boolean }): ReactNode {
  const t = useStrings(agroFormStrings);
  const model = useAgroForm(openedDraft.draft, onSaved);
  const { form, parser } = model;
  const footer = (
    <>
      {model.hasDraftWriteFailed && (
        <Callout tone="danger" title={t('draftFailed')} message={t('draftFailedMessage')} />
      )}
      <RunningTotal form={form} parser={parser} />
      <Button label={t('saveReport')} onPress={() => void model.submitReport()} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {openedDraft.isRestored && (
        <Callout
          tone="brand"
          icon="history"
          title={t('draftRestored')}
          message={t('draftRestoredMessage')}
          action={{ label: t('discardDraft'), onPress: () => void model.abandonDraft() }}
        />
      )}
      {isNew && <SameJobPrompt draft={openedDraft.draft} />}
      <TreatmentFields
        form={form}
        history={model.history}
        onLegalFieldFilled={() => model.setIsLegalSectionOpen(true)}
      />
      <ConditionFields form={form} parser={parser} />
      <LinkedFlightsField form={form} />
      <LegalRecordFields
        form={form}
        isOpen={model.isLegalSectionOpen}
        onToggle={model.setIsLegalSectionOpen}
      />
    </Screen>
  );
}

export function AgroReportForm({
  target,
  ...options
}: FormOptions & { target: AgroReportTarget }): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const { createId } = useDependencies();
  const [openedDraft] = useState(() => openDraft({ database, formatter, createId }, target));
  if (!openedDraft) return <MissingRecordScreen title={options.title} />;
  const isNew = target.reportId === undefined && !openedDraft.isRestored;
  return <DraftForm openedDraft={openedDraft} isNew={isNew} {...options} />;
}
