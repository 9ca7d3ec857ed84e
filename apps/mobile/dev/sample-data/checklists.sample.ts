import { MINUTE_MS } from '@hoverbook/core/time';
import { createRunContent, toggleRunItem } from '../../src/features/checklists/checklist-run.rules';
import { upsertItem } from '../../src/features/checklists/checklist-template.rules';
import {
  checklistRunCollection,
  checklistTemplateCollection,
} from '../../src/features/checklists/checklist.schema';
import { createDefaultTemplates } from '../../src/features/checklists/default-templates';
import { flightCollection } from '../../src/features/flights/flight.schema';
import type { SampleContext } from './sample-context';

const RUN_DURATION_MS = 5 * MINUTE_MS;

const SAMPLE_RUNS = [
  { flightId: 'sample-flight-0', templateId: 'default-pre-flight', skippedItemIds: ['nightLight'] },
  { flightId: 'sample-flight-0', templateId: 'default-post-flight', skippedItemIds: [] },
  { flightId: 'sample-flight-1', templateId: 'default-pre-flight', skippedItemIds: ['nightLight'] },
  { flightId: 'sample-flight-1', templateId: 'default-spraying', skippedItemIds: [] },
  { flightId: 'sample-flight-2', templateId: 'default-pre-flight', skippedItemIds: ['nightLight'] },
  {
    flightId: 'sample-flight-2',
    templateId: 'default-post-flight',
    skippedItemIds: ['damage', 'media'],
  },
];

/** Requires `loadLogbookSample`. */
export function loadChecklistsSample({ database }: SampleContext): void {
  const flights = database.getCollection(flightCollection);
  const templates = createDefaultTemplates('en');

  for (const [runIndex, { flightId, templateId, skippedItemIds }] of SAMPLE_RUNS.entries()) {
    const flight = flights.get(flightId);
    const template = templates.find(({ id }) => id === templateId);
    if (!flight?.endAt || !template) {
      throw new Error(`flightId (${flightId}) or templateId (${templateId}) does not exist`);
    }
    const startMs =
      template.phase === 'pre'
        ? Date.parse(flight.startAt) - 2 * RUN_DURATION_MS
        : Date.parse(flight.endAt);
    let content = createRunContent(template, flightId, startMs);
    for (const item of template.items.filter(({ id }) => !skippedItemIds.includes(id))) {
      content = toggleRunItem(content, item.id, startMs + RUN_DURATION_MS);
    }
    const run = database
      .getCollection(checklistRunCollection)
      .save({ id: `sample-checklist-run-${runIndex}`, ...content });
    flights.update(flightId, { checklistRunIds: [...flight.checklistRunIds, run.id] });
  }
}

export function loadCustomChecklistsSample({ database }: SampleContext): void {
  const templates = database.getCollection(checklistTemplateCollection);
  templates.save({ id: 'sample-checklist-empty', name: 'Maintenance', phase: 'post', items: [] });
  templates.save({
    id: 'sample-checklist-long',
    name: 'Thermal inspection of photovoltaic plants and substations',
    phase: 'pre',
    items: upsertItem([], {
      id: 'irradiance',
      text: 'Irradiance above 600 W/m² for at least 15 minutes, panels dry and clean, and the control room told which inverter blocks will be overflown',
      required: true,
    }),
  });
}
