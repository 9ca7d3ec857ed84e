import type { Translate } from '../../../i18n/strings';
import type { Hazard, RiskRating } from './hazard.schema';
import { calculateRiskScore, getRating, getRiskBand, RISK_STAGES } from './matrix.rules';
import type { matrixStrings } from './matrix.strings';

export type MatrixTranslator = Translate<typeof matrixStrings>;

/** "Remote × Hazardous" */
export function describeLevels({ likelihood, severity }: RiskRating, t: MatrixTranslator): string {
  return `${t(`likelihood.${likelihood}`)} × ${t(`severity.${severity}`)}`;
}

/** "Remote, Hazardous: Tolerable, score 12", for screen readers. */
export function describeRating(rating: RiskRating, t: MatrixTranslator): string {
  return t('cellLabel', {
    likelihood: t(`likelihood.${rating.likelihood}`),
    severity: t(`severity.${rating.severity}`),
    band: t(`band.${getRiskBand(rating)}`),
    score: calculateRiskScore(rating),
  });
}

/** Returns the text, both ratings and the mitigation of `hazard`, for screen readers. */
export function describeHazard(hazard: Hazard, t: MatrixTranslator): string {
  const ratings = RISK_STAGES.map(
    (stage) => `${t(`stage.${stage}`)}: ${describeRating(getRating(hazard, stage), t)}`,
  );
  return [hazard.text, ...ratings, hazard.mitigation || t('noMitigation')].join('. ');
}
