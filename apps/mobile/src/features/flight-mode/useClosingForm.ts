import { zodResolver } from '@hookform/resolvers/zod';
import { showToast, useConfirm } from '@hoverbook/ui';
import { useEffect } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSaveAction } from '../../components/useSaveAction';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDatabase, useStoredValue } from '../../storage/useDatabase';
import {
  createClosingFormSchema,
  createClosingValues,
  type LandedFlight,
} from './closing-form.rules';
import { closingStrings } from './closing.strings';
import {
  closingDraftValue,
  type ClosingValues,
  unconfirmedSiteStartAtValue,
} from './flight-mode.schema';
import { completeFlight } from './flight-mode.service';

export type ClosingForm = UseFormReturn<ClosingValues>;

interface ClosingFormModel {
  form: ClosingForm;
  isSiteUnconfirmed: boolean;
  submitForm: () => Promise<void>;
}

export function useClosingForm(flight: LandedFlight): ClosingFormModel {
  const t = useStrings(closingStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const confirm = useConfirm();
  const save = useSaveAction();
  const [unconfirmedSiteStartAt] = useStoredValue(unconfirmedSiteStartAtValue);
  const { id: flightId, status } = flight;

  const storedDraft = database.getValue(closingDraftValue);
  const draft = storedDraft.get();
  const form = useForm({
    resolver: zodResolver(createClosingFormSchema(flight, formatter)),
    defaultValues: draft?.flightId === flightId ? draft.values : createClosingValues(flight),
  });

  const { subscribe } = form;
  useEffect(() => {
    if (status === 'completed') return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void save(() => storedDraft.set({ flightId, values })),
    });
  }, [subscribe, save, storedDraft, flightId, status]);

  function offerAgroReport(): Promise<boolean> {
    return confirm({
      title: t('agroTitle'),
      message: t('agroMessage'),
      confirmLabel: t('agroConfirm'),
      cancelLabel: t('agroLater'),
    });
  }

  async function saveFlight(values: ClosingValues): Promise<void> {
    const isSaved = await save(() => completeFlight(database, flight, values), {
      successMessage: t('saved'),
    });
    if (!isSaved) return;
    Keyboard.dismiss();
    if (flight.operationType === 'agro' && (await offerAgroReport())) {
      navigation.replace('AgroReport', { flightId });
    } else {
      navigation.popTo('Tabs', { screen: 'Logbook' });
    }
  }

  /** The landing fields take no focus, so their error can be scrolled out of view. */
  function announceLandingError(errors: FieldErrors<ClosingValues>): void {
    const message = errors.endMs?.message ?? errors.isLandingConfirmed?.message;
    if (message) showToast(message, 'error');
  }

  return {
    form,
    isSiteUnconfirmed: unconfirmedSiteStartAt === flight.startAt,
    submitForm: form.handleSubmit(saveFlight, announceLandingError),
  };
}
