import type { Scenario } from './scenario';

const route = { name: 'Glossary' } as const;

const getTermRoute = (termId: string): Scenario['route'] => ({
  name: 'GlossaryTerm',
  params: { termId },
});

export const scenarios: Scenario[] = [
  { name: 'list', route },
  { name: 'search', route, steps: (page) => page.getByRole('searchbox').fill('vlos') },
  { name: 'no-results', route, steps: (page) => page.getByRole('searchbox').fill('zeppelin') },
  { name: 'term', route: getTermRoute('vlos') },
  { name: 'term-spanish-law', route: getTermRoute('public-or-military-aerodrome-zone-spain') },
  {
    name: 'term-long',
    route: getTermRoute('class-c2'),
    steps: (_page, preview) => preview.scrollTo(2000),
  },
  { name: 'term-link-only', route: getTermRoute('tmpr') },
  { name: 'term-loading', route: getTermRoute('night'), modes: { assets: 'slow' } },
  { name: 'term-error', route: getTermRoute('night'), modes: { assets: 'failing' } },
  { name: 'term-unknown', route: getTermRoute('unknown') },
];
