import { MINUTE_MS } from '@hoverbook/core/time';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/useLocale';
import { useNow } from '../../platform/useNow';
import { useRecord, useRecords } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { listFlightRuns, listOpenRuns, type RunScope, summarizeRun } from './checklist-run.rules';
import { listTemplates } from './checklist-template.rules';
import {
  type ChecklistRun,
  checklistRunCollection,
  type ChecklistTemplate,
  checklistTemplateCollection,
} from './checklist.schema';

export function useTemplates(): ChecklistTemplate[] {
  const storedTemplates = useRecords(checklistTemplateCollection);
  const language = useLanguage();
  return useMemo(() => listTemplates(storedTemplates, language), [storedTemplates, language]);
}

export function useTemplate(templateId: string): ChecklistTemplate | undefined {
  return useTemplates().find(({ id }) => id === templateId);
}

export function useOpenRuns({ phase, flightId }: RunScope): ChecklistRun[] {
  const runs = useRecords(checklistRunCollection);
  const flights = useRecords(flightCollection);
  const nowMs = useNow(MINUTE_MS);
  return useMemo(
    () => listOpenRuns(runs, flights, { phase, flightId }, nowMs),
    [runs, flights, phase, flightId, nowMs],
  );
}

/** Returns the runs that the next take-off records. Without a run, nothing is complete. */
export function usePreFlightRuns(): { runIds: string[]; isComplete: boolean } {
  const runs = useOpenRuns({ phase: 'pre', flightId: null });
  return {
    runIds: runs.map(({ id }) => id),
    isComplete: runs.length > 0 && runs.every((run) => summarizeRun(run).isComplete),
  };
}

export function useFlightRuns(flightId: string): ChecklistRun[] {
  const runs = useRecords(checklistRunCollection);
  const flight = useRecord(flightCollection, flightId);
  return useMemo(() => (flight ? listFlightRuns(runs, flight) : []), [runs, flight]);
}
