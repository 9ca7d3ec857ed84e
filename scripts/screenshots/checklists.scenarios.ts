import type { Page } from 'playwright-core';
import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const templateId = 'default-pre-flight';
const listRoute = { name: 'Checklists' } as const;
const runRoute = { name: 'ChecklistRun', params: { templateId, flightId: null } } as const;
const editorRoute = { name: 'ChecklistEditor', params: { templateId } } as const;
const sampleData = ['loadLogbookSample', 'loadChecklistsSample', 'loadCustomChecklistsSample'];

async function checkItems(page: Page, itemCount: number): Promise<void> {
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
    await page.getByRole('checkbox').nth(itemIndex).click();
  }
}

export const scenarios: Scenario[] = [
  { name: 'list', route: listRoute },
  { name: 'list-with-history', route: listRoute, sampleData },
  {
    name: 'template-menu',
    route: listRoute,
    sampleData,
    steps: (page) => clickButton(page, 'More actions for Thermal'),
  },
  {
    name: 'new-template-error',
    route: listRoute,
    async steps(page) {
      await clickButton(page, 'New checklist');
      await clickButton(page, 'Create checklist');
    },
  },
  {
    name: 'picker',
    route: { name: 'Flight' },
    sampleData,
    steps: (page) => clickButton(page, 'Pre-flight checklist'),
  },
  { name: 'run', route: runRoute, steps: (page) => checkItems(page, 4) },
  {
    name: 'run-complete',
    route: { name: 'ChecklistRun', params: { templateId: 'default-post-flight', flightId: null } },
    async steps(page, preview) {
      await checkItems(page, 8);
      await preview.scrollTo(2000);
    },
  },
  {
    name: 'run-save-failed',
    route: runRoute,
    async steps(page, preview) {
      await preview.setMode('storage', 'failing');
      await checkItems(page, 1);
    },
  },
  {
    name: 'record-incomplete',
    route: { name: 'ChecklistRecord', params: { runId: 'sample-checklist-run-5' } },
    sampleData,
  },
  { name: 'record-missing', route: { name: 'ChecklistRecord', params: { runId: 'deleted' } } },
  { name: 'editor', route: editorRoute },
  {
    name: 'editor-empty',
    route: { name: 'ChecklistEditor', params: { templateId: 'sample-checklist-empty' } },
    sampleData,
  },
  { name: 'editor-item', route: editorRoute, steps: (page) => clickButton(page, /^Insurance/) },
  {
    name: 'editor-delete-item',
    route: editorRoute,
    async steps(page) {
      await clickButton(page, /^Insurance/);
      await clickButton(page, 'Delete item');
    },
  },
];
