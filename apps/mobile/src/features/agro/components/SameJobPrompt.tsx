import { Callout } from '@hoverbook/ui';
import { type ReactNode, useMemo } from 'react';
import { useConfirmDiscard } from '../../../components/useDiscardGuard';
import { useSaveAction } from '../../../components/useSaveAction';
import { useStrings } from '../../../i18n/useLocale';
import { useDatabase, useRecords } from '../../../storage/useDatabase';
import type { AgroDraft } from '../agro-draft.schema';
import { agroFormStrings } from '../agro-form.strings';
import { agroReportCollection } from '../agro-report.schema';
import { discardDraft, linkFlightToReport } from '../agro-report.service';
import { useHasDraft } from '../agro-report.store';
import { findNearestReport, sortJobFlights } from '../report-flights.rules';

/** Offers to add the flight of a new `draft` to a saved report, since a job takes several tanks. */
export function SameJobPrompt({ draft }: { draft: AgroDraft }): ReactNode {
  const t = useStrings(agroFormStrings);
  const database = useDatabase();
  const save = useSaveAction();
  const confirmDiscard = useConfirmDiscard();
  const hasInput = useHasDraft(draft.reportId);
  const reports = useRecords(agroReportCollection);
  const [flight] = sortJobFlights(draft.flightSnapshots);
  const report = useMemo(() => findNearestReport(reports, flight.startAt), [reports, flight]);
  if (!report) return null;

  async function addFlightToReport(reportId: string): Promise<void> {
    if (hasInput && !(await confirmDiscard())) return;
    await save(
      () => {
        linkFlightToReport(database, reportId, flight);
        discardDraft(database, draft.reportId);
      },
      { successMessage: t('addedToReport') },
    );
  }

  return (
    <Callout
      tone="brand"
      icon="link-variant-plus"
      title={t('sameJobTitle')}
      message={t('sameJobMessage', { grower: report.grower, product: report.product })}
      action={{ label: t('addToReport'), onPress: () => void addFlightToReport(report.id) }}
    />
  );
}
