import { createRunContent } from '../src/features/checklists/checklist-run.rules';
import type { ChecklistRun, ChecklistTemplate } from '../src/features/checklists/checklist.schema';
import { buildRecordHeader, TEST_NOW } from './builders';

/** Has two required items, `propellers` and `battery`, and an optional one, `lights`. */
export function buildTemplate(overrides: Partial<ChecklistTemplate> = {}): ChecklistTemplate {
  return {
    id: 'template',
    name: 'Survey',
    phase: 'pre',
    items: [
      {
        id: 'propellers',
        text: 'Propellers',
        required: true,
        order: 0,
        legalBasis: 'UAS.OPEN.060',
      },
      { id: 'battery', text: 'Battery', required: true, order: 1, legalBasis: null },
      { id: 'lights', text: 'Lights', required: false, order: 2, legalBasis: null },
    ],
    ...overrides,
  };
}

export function buildRun(overrides: Partial<ChecklistRun> = {}): ChecklistRun {
  return {
    ...buildRecordHeader('run'),
    ...createRunContent(buildTemplate(), null, Date.parse(TEST_NOW)),
    ...overrides,
  };
}
