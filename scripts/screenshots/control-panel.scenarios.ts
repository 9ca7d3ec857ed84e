import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'open', steps: (page) => page.getByRole('button', { name: 'Sample data' }).click() },
];
