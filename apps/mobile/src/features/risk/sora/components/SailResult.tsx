import { Card, ListCard, ListRow, Sheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../../i18n/useLocale';
import { safetyObjectiveStrings } from '../safety-objectives.strings';
import { findSailRowIndex, SAIL_TABLE } from '../sail.rules';
import type { SoraEvaluation } from '../sora.rules';
import { ARCS } from '../sora.schema';
import { soraWizardStrings } from '../sora-wizard.strings';
import { LookupTable } from './LookupTable';
import { SafetyObjectiveList } from './SafetyObjectiveList';

const TABLE_ROWS = SAIL_TABLE.map(({ maxGrc, sailByArc }, rowIndex) => ({
  title: rowIndex === 0 ? `≤ ${maxGrc}` : `${maxGrc}`,
  cells: ARCS.map((arc) => sailByArc[arc]),
}));

export function SailResult({ evaluation }: { evaluation: SoraEvaluation }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const tObjective = useStrings(safetyObjectiveStrings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { finalGrc, residualArc, sail } = evaluation;
  if (!finalGrc || !residualArc || !sail) return null;

  const objectivesHeading = {
    title: tObjective('title'),
    subtitle: tObjective('subtitle', { sail }),
  };
  return (
    <>
      <Card>
        <LookupTable
          label={t('sailTable', { grc: finalGrc.grc, arc: residualArc.arc, sail })}
          cornerTitle="GRC"
          rowTitleWidth={48}
          columnTitles={ARCS.map((arc) => `ARC-${arc}`)}
          rows={TABLE_ROWS}
          selectedRowIndex={findSailRowIndex(finalGrc.grc)}
          selectedColumnIndex={ARCS.indexOf(residualArc.arc)}
        />
      </Card>
      <ListCard>
        <ListRow
          {...objectivesHeading}
          icon="format-list-checks"
          tone="brand"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <Sheet {...objectivesHeading} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SafetyObjectiveList sail={sail} />
      </Sheet>
    </>
  );
}
