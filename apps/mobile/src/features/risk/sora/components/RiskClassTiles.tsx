import { Card, Row, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { soraWizardStrings } from '../sora-wizard.strings';

function formatChange(initialClass: string | number, finalClass: string | number): string {
  return initialClass === finalClass ? `${finalClass}` : `${initialClass} → ${finalClass}`;
}

/** The ground and air risk classes before and after mitigation. */
export function RiskClassTiles({ evaluation }: { evaluation: SoraEvaluation }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const { intrinsicGrc, finalGrc, initialArc, residualArc } = evaluation;
  if (!intrinsicGrc || !finalGrc || !initialArc || !residualArc) return null;

  const mitigationNames = finalGrc.credits.map(({ mitigation }) => t(`mitigation.${mitigation}`));
  const tiles = [
    {
      label: t('groundRisk'),
      value: `GRC ${formatChange(intrinsicGrc.grc, finalGrc.grc)}`,
      caption: mitigationNames.join(' · ') || t('noMitigations'),
    },
    {
      label: t('airRisk'),
      value: `ARC-${formatChange(initialArc.arc, residualArc.arc)}`,
      caption: t(`reduction.${residualArc.reduction}`),
    },
  ];
  return (
    <Row gap="md" align="stretch">
      {tiles.map(({ label, value, caption }) => (
        <Card key={label} accessible gap="none" style={styles.tile}>
          <Text variant="label" color="tertiary">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="tertiary">
            {caption}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
