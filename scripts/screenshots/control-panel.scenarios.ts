import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'open', steps: (page) => clickButton(page, 'Sample data') },
];
