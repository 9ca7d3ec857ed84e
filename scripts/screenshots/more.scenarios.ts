import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const tab = { route: { name: 'More' } } as const;

export const scenarios: Scenario[] = [
  { ...tab, name: 'tab' },
  {
    ...tab,
    name: 'signed-in',
    sampleData: ['default', 'loadSessionSample'],
    steps: (_page, preview) => preview.scrollTo(5000),
  },
  { ...tab, name: 'height', steps: (page) => clickButton(page, 'Default flight height') },
  { ...tab, name: 'appearance', steps: (page) => clickButton(page, 'Appearance') },
  { ...tab, name: 'disclaimer', steps: (page) => clickButton(page, 'Legal disclaimer') },
  { name: 'units', route: { name: 'Units' } },
  { name: 'pilot-profile', sampleData: true, route: { name: 'PilotProfile' } },
  { name: 'data-sources', route: { name: 'DataSources' } },
  { name: 'privacy', route: { name: 'Privacy' } },
  { name: 'delete-local-data', sampleData: true, route: { name: 'DeleteLocalData' } },
];
