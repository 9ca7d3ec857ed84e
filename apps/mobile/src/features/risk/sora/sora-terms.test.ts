import { findGlossaryTerm } from '../../glossary/glossary-terms';
import { TERM_IDS_BY_STEP } from './sora-terms';

const linkedTermIds = [...new Set(Object.values(TERM_IDS_BY_STEP).flat())];

it.each(linkedTermIds)('links "%s" to an existing glossary term', (termId) => {
  expect(findGlossaryTerm(termId)?.id).toBe(termId);
});
