import { zodResolver } from '@hookform/resolvers/zod';
import { showToast } from '@hoverbook/ui';
import { useEffect, useMemo, useState } from 'react';
import { get, useForm, type UseFormReturn } from 'react-hook-form';
import { useConfirmDiscard, useDiscardGuard } from '../../components/useDiscardGuard';
import { useSaveAction } from '../../components/useSaveAction';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDatabase, useRecords } from '../../storage/useDatabase';
import { listLegalFieldNames } from './agro-draft.rules';
import { type AgroDraft, agroDraftsValue } from './agro-draft.schema';
import {
  type AgroFormParser,
  type AgroReportInput,
  createAgroFormParser,
} from './agro-form.schema';
import { agroFormStrings } from './agro-form.strings';
import { agroReportCollection } from './agro-report.schema';
import { discardDraft, saveDraft, saveReport } from './agro-report.service';
import { createReportHistory, type ReportHistory } from './suggestion.rules';

export type AgroForm = UseFormReturn<AgroDraft, unknown, AgroReportInput>;

interface AgroFormModel {
  form: AgroForm;
  parser: AgroFormParser;
  history: ReportHistory;
  hasDraftWriteFailed: boolean;
  isLegalSectionOpen: boolean;
  setIsLegalSectionOpen: (isOpen: boolean) => void;
  submitReport: () => Promise<void>;
  abandonDraft: () => Promise<void>;
}

/** Writes the draft after each change of `form`. Returns whether the latest write failed. */
function useDraftPersistence(form: AgroForm): boolean {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const t = useStrings(agroFormStrings);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    // A field array also notifies when it mounts, which must not create a draft.
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;
        try {
          saveDraft(database, values);
          setHasWriteFailed(false);
        } catch {
          setHasWriteFailed(true);
        }
      },
    });
  }, [form, database]);

  useEffect(() => {
    if (hasWriteFailed) return undefined;
    return navigation.addListener('beforeRemove', () => {
      const drafts = database.getValue(agroDraftsValue).get();
      const isStored = drafts.some((draft) => draft.reportId === form.getValues('reportId'));
      if (isStored) showToast(t('draftKept'), 'info');
    });
  }, [navigation, database, form, hasWriteFailed, t]);

  return hasWriteFailed;
}

export function useAgroForm(draft: AgroDraft, onSaved: (reportId: string) => void): AgroFormModel {
  const t = useStrings(agroFormStrings);
  const formatter = useFormatter();
  const database = useDatabase();
  const save = useSaveAction();
  const confirmDiscard = useConfirmDiscard();
  const reports = useRecords(agroReportCollection);
  const history = useMemo(() => createReportHistory(reports), [reports]);
  const parser = useMemo(() => createAgroFormParser(formatter, draft), [formatter, draft]);
  const form = useForm({ defaultValues: draft, resolver: zodResolver(parser.schema) });
  const hasDraftWriteFailed = useDraftPersistence(form);
  const leaveScreen = useDiscardGuard(hasDraftWriteFailed);
  const [isLegalSectionOpen, setIsLegalSectionOpen] = useState(false);

  const submitReport = form.handleSubmit(
    async (report) => {
      const isSaved = await save(() => saveReport(database, report), {
        successMessage: t('saved'),
      });
      if (isSaved) leaveScreen(() => onSaved(report.id));
    },
    (errors) => {
      const fieldNames = listLegalFieldNames(form.getValues());
      if (fieldNames.some((name) => get(errors, name))) setIsLegalSectionOpen(true);
      showToast(t('checkFields'), 'error');
    },
  );

  async function abandonDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    if (await save(() => discardDraft(database, draft.reportId))) leaveScreen();
  }

  return {
    form,
    parser,
    history,
    hasDraftWriteFailed,
    isLegalSectionOpen,
    setIsLegalSectionOpen,
    submitReport,
    abandonDraft,
  };
}
