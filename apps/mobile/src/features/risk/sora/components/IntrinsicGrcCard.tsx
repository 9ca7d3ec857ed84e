import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../../i18n/useLocale';
import { AIRCRAFT_COLUMNS, DENSITY_LIMITS, INTRINSIC_GRC_TABLE } from '../intrinsic-grc.rules';
import type { SoraEvaluation } from '../sora.rules';
import { GROUND_AREAS, type GroundArea } from '../sora.schema';
import { soraWizardStrings } from '../sora-wizard.strings';
import { LookupTable } from './LookupTable';
import { ResultCard } from './ResultCard';

export function IntrinsicGrcCard({ evaluation }: { evaluation: SoraEvaluation }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const { formatNumber } = useFormatter();
  const { intrinsicGrc } = evaluation;

  function getRowTitle(area: GroundArea): string {
    if (area === 'controlled' || area === 'assemblies') return t(`${area}Row`);
    return `< ${formatNumber(DENSITY_LIMITS[area])}`;
  }

  return (
    <ResultCard name="intrinsicGrc" evaluation={evaluation}>
      {intrinsicGrc && intrinsicGrc.basis !== 'low_mass' && (
        <LookupTable
          label={t('intrinsicTable', { grc: intrinsicGrc.grc })}
          cornerTitle={t('densityHeader')}
          rowTitleWidth={76}
          columnTitles={AIRCRAFT_COLUMNS.map((column) => `${column.maxDimensionM} m`)}
          rows={GROUND_AREAS.map((area) => ({
            title: getRowTitle(area),
            cells: INTRINSIC_GRC_TABLE[area].map((grc) => formatNumber(grc)),
          }))}
          selectedRowIndex={GROUND_AREAS.indexOf(intrinsicGrc.groundArea)}
          selectedColumnIndex={intrinsicGrc.column.index}
        />
      )}
    </ResultCard>
  );
}
