import type { Language } from '../../../i18n/language';
import { createTranslator } from '../../../i18n/strings';
import { commonHazardStrings } from './common-hazards.strings';
import type { Hazard } from './hazard.schema';

/** Model-labelled starting points, which the pilot adjusts to the site. */
const COMMON_HAZARD_RATINGS = [
  { id: 'people', likelihood: 4, severity: 4, residual: { likelihood: 2, severity: 4 } },
  { id: 'aircraft', likelihood: 2, severity: 5, residual: { likelihood: 1, severity: 5 } },
  { id: 'obstacles', likelihood: 3, severity: 3, residual: { likelihood: 1, severity: 3 } },
  { id: 'link', likelihood: 3, severity: 3, residual: { likelihood: 2, severity: 2 } },
  { id: 'gnss', likelihood: 3, severity: 3, residual: { likelihood: 2, severity: 2 } },
  { id: 'battery', likelihood: 3, severity: 4, residual: { likelihood: 2, severity: 4 } },
  { id: 'propulsion', likelihood: 2, severity: 4, residual: { likelihood: 1, severity: 3 } },
  { id: 'wind', likelihood: 4, severity: 3, residual: { likelihood: 2, severity: 3 } },
  { id: 'visibility', likelihood: 3, severity: 3, residual: { likelihood: 1, severity: 3 } },
  { id: 'birds', likelihood: 3, severity: 2, residual: { likelihood: 2, severity: 2 } },
  { id: 'fatigue', likelihood: 3, severity: 3, residual: { likelihood: 2, severity: 3 } },
  { id: 'fire', likelihood: 2, severity: 4, residual: { likelihood: 1, severity: 3 } },
  { id: 'drift', likelihood: 4, severity: 4, residual: { likelihood: 2, severity: 3 } },
  { id: 'exposure', likelihood: 4, severity: 3, residual: { likelihood: 2, severity: 2 } },
] as const;

/** The ids are fixed, so that an assessment holds each common hazard at most once. */
export function listCommonHazards(language: Language): Hazard[] {
  const t = createTranslator(commonHazardStrings, language);
  return COMMON_HAZARD_RATINGS.map((rating) => ({
    ...rating,
    text: t(rating.id),
    mitigation: t(`${rating.id}.mitigation`),
  }));
}
