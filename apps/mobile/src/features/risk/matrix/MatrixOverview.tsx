import {
  Card,
  ChipGroup,
  IconTile,
  ListCard,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { ICON_BY_BAND } from './components/band-icons';
import { HazardRow } from './components/HazardRow';
import { RiskGrid } from './components/RiskGrid';
import type { Hazard, RiskRating } from './hazard.schema';
import { describeLevels } from './matrix.presenter';
import {
  filterHazardsByRating,
  findHighestBand,
  isSameRating,
  RISK_STAGES,
  type RiskStage,
  TONE_BY_BAND,
} from './matrix.rules';
import { matrixStrings } from './matrix.strings';

interface MatrixOverviewProps {
  hazards: readonly Hazard[];
  onPressHazard?: (hazard: Hazard) => void;
}

/** The highest risk, the matrix and the hazards. A press on a cell filters the hazards. */
export function MatrixOverview({ hazards, onPressHazard }: MatrixOverviewProps): ReactNode {
  const t = useStrings(matrixStrings);
  const [stage, setStage] = useState<RiskStage>('residual');
  const [selectedRating, setSelectedRating] = useState<RiskRating | null>(null);
  const band = findHighestBand(hazards, stage);
  if (!band) return null;
  const visibleHazards = selectedRating
    ? filterHazardsByRating(hazards, stage, selectedRating)
    : hazards;

  function selectStage(nextStage: RiskStage): void {
    setStage(nextStage);
    setSelectedRating(null);
  }

  function toggleRating(rating: RiskRating): void {
    setSelectedRating(selectedRating && isSameRating(rating, selectedRating) ? null : rating);
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <Stack gap="none" fill>
            <Text variant="caption" color="tertiary">
              {t(`highestRisk.${stage}`)}
            </Text>
            <Text variant="title" color={TONE_BY_BAND[band]}>
              {t(`band.${band}`)}
            </Text>
            <Text variant="callout" color="secondary">
              {t(`advice.${band}`)}
            </Text>
          </Stack>
          <IconTile icon={ICON_BY_BAND[band]} tone={TONE_BY_BAND[band]} size={48} />
        </Row>
        <ChipGroup
          label={t('mitigation')}
          options={RISK_STAGES.map((value) => ({ value, label: t(`shortStage.${value}`) }))}
          value={stage}
          onChange={selectStage}
        />
        <RiskGrid
          label={t(`ratingTitle.${stage}`)}
          selectedRating={selectedRating}
          onSelect={toggleRating}
          countHazards={(rating) => filterHazardsByRating(hazards, stage, rating).length}
        />
      </Card>
      {selectedRating ? (
        <SectionHeader
          title={describeLevels(selectedRating, t)}
          action={{ label: t('showAll'), onPress: () => setSelectedRating(null) }}
        />
      ) : (
        <SectionHeader title={t('hazardCount', { count: hazards.length })} />
      )}
      {visibleHazards.length > 0 ? (
        <ListCard>
          {visibleHazards.map((hazard) => (
            <HazardRow
              key={hazard.id}
              hazard={hazard}
              onPress={onPressHazard && (() => onPressHazard(hazard))}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="tertiary">{t('emptyCell')}</Text>
        </Card>
      )}
    </>
  );
}
