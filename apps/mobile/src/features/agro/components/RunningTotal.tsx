import { Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { exportStrings } from '../../../export/export.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { AgroFormParser } from '../agro-form.schema';
import { formatArea, formatTotals } from '../agro-report.presenter';
import { summarizeApplication } from '../application.rules';
import type { AgroForm } from '../useAgroForm';

interface RunningTotalProps {
  form: AgroForm;
  parser: AgroFormParser;
}

export function RunningTotal({ form, parser }: RunningTotalProps): ReactNode {
  const t = useStrings(exportStrings);
  const formatter = useFormatter();
  const treatment = useWatch({ control: form.control, compute: parser.parseTreatment });
  if (treatment.plots.length === 0) return null;

  const { areaHa, totals } = summarizeApplication(treatment);
  return (
    <Row wrap justify="space-between" aria-live="polite" style={styles.row}>
      <Text variant="callout" color="secondary">
        {t('total')} · {formatArea(areaHa, formatter)}
      </Text>
      <Text variant="figure">{formatTotals(totals, formatter)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs, rowGap: 0 } });
