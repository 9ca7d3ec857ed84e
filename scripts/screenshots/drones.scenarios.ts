import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const list = { sampleData: true, route: { name: 'Drones' } } as const;
const form = { route: { name: 'DroneForm' } } as const;

export const scenarios: Scenario[] = [
  { ...list, name: 'list' },
  { ...list, name: 'empty', sampleData: false },
  { ...list, name: 'long-names-and-archived', sampleData: ['default', 'loadLongNamesSample'] },
  { ...list, name: 'actions', steps: (page) => clickButton(page, 'Agras T25') },
  { ...form, name: 'presets', steps: (page) => clickButton(page, 'Choose your model') },
  { name: 'form', route: { name: 'DroneForm', params: { model: 'Air 3S' } } },
  {
    ...form,
    name: 'form-errors',
    async steps(page, preview) {
      await clickButton(page, 'Save drone');
      await preview.scrollTo(5000);
    },
  },
];
