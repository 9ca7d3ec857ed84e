import { Card, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../../i18n/useLocale';
import type { RiskRating } from '../hazard.schema';
import { describeLevels } from '../matrix.presenter';
import type { RiskStage } from '../matrix.rules';
import { matrixStrings } from '../matrix.strings';
import { RatingBadge } from './RatingBadge';
import { RiskGrid } from './RiskGrid';

interface RatingFieldProps {
  stage: RiskStage;
  value: RiskRating | null;
  error?: string;
  onChange: (rating: RiskRating) => void;
}

export function RatingField({ stage, value, error, onChange }: RatingFieldProps): ReactNode {
  const t = useStrings(matrixStrings);
  const title = t(`ratingTitle.${stage}`);
  return (
    <Card>
      <Stack gap="xxs">
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'tertiary'}
        >
          {error ?? t(`ratingPrompt.${stage}`)}
        </Text>
      </Stack>
      <RiskGrid label={title} selectedRating={value} onSelect={onChange} />
      {value && (
        <Stack gap="xxs">
          <Row>
            <Text variant="callout" weight="semibold" fill>
              {describeLevels(value, t)}
            </Text>
            <RatingBadge rating={value} />
          </Row>
          <Text
            variant="caption"
            color="tertiary"
          >{`${t(`likelihoodMeaning.${value.likelihood}`)} ${t(`severityMeaning.${value.severity}`)}`}</Text>
        </Stack>
      )}
    </Card>
  );
}
