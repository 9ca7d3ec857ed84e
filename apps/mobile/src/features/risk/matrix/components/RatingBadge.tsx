import { Badge } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../../i18n/useLocale';
import type { RiskRating } from '../hazard.schema';
import { calculateRiskScore, getRiskBand, TONE_BY_BAND } from '../matrix.rules';
import { matrixStrings } from '../matrix.strings';
import { ICON_BY_BAND } from './band-icons';

export function RatingBadge({ rating }: { rating: RiskRating }): ReactNode {
  const t = useStrings(matrixStrings);
  const band = getRiskBand(rating);
  return (
    <Badge
      tone={TONE_BY_BAND[band]}
      icon={ICON_BY_BAND[band]}
      label={`${t(`band.${band}`)} ${calculateRiskScore(rating)}`}
    />
  );
}
