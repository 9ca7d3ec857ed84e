import {
  Card,
  DetailRow,
  Divider,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Stat,
  StatRow,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { flightStrings } from '../../flights/flights.strings';
import {
  describeAuthorization,
  describeLegalRecord,
  describeTotals,
  formatArea,
  formatDose,
  formatQuantity,
} from '../agro-report.presenter';
import type { AgroReport } from '../agro-report.schema';
import { agroStrings } from '../agro.strings';
import { summarizeApplication } from '../application.rules';
import { describeConditions } from '../spray-conditions.presenter';
import { sprayConditionStrings } from '../spray-conditions.strings';
import { DriftCallouts } from './DriftCallouts';

interface SectionProps {
  report: AgroReport;
}

export function SummaryCard({ report, date }: SectionProps & { date: string }): ReactNode {
  const formatter = useFormatter();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="sprout" tone="success" size={48} />
        <Stack gap="none" fill>
          <Text role="heading" variant="heading">
            {report.grower}
          </Text>
          <Text variant="caption" color="tertiary">
            {report.crop} · {date}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <StatRow>
        {describeTotals(summarizeApplication(report), formatter).map((total) => (
          <Stack key={total.label} style={styles.total}>
            <Stat {...total} />
          </Stack>
        ))}
      </StatRow>
    </Card>
  );
}

export function ProductCards({ report }: SectionProps): ReactNode {
  const formatter = useFormatter();
  return summarizeApplication(report).products.map((product, productIndex) => (
    <ListCard key={productIndex}>
      <ListRow
        icon="flask-outline"
        tone="brand"
        title={product.name}
        subtitle={describeAuthorization(product.authorizationNumber, formatter)}
      />
      {product.plots.map(({ plot, dosePerHa, quantity }, plotIndex) => (
        <ListRow
          key={plotIndex}
          title={plot.name}
          subtitle={`${formatArea(plot.ha, formatter)} × ${formatDose(dosePerHa, formatter)}`}
          value={formatQuantity(quantity, formatter)}
        />
      ))}
    </ListCard>
  ));
}

export function ConditionsSection({ report }: SectionProps): ReactNode {
  const t = useStrings(sprayConditionStrings);
  const formatter = useFormatter();
  return (
    <>
      <SectionHeader title={t('conditions')} size="small" />
      <Card>
        <Row wrap align="flex-start" gap="md">
          {describeConditions(report, formatter).map(({ label, value, source }) => (
            <Stack key={label} gap="none" style={styles.condition}>
              <Stat label={label} value={value} />
              <Text variant="label" color="secondary">
                {source}
              </Text>
            </Stack>
          ))}
        </Row>
        <DriftCallouts conditions={report} />
      </Card>
    </>
  );
}

export function LegalRecordSection({ report }: SectionProps): ReactNode {
  const t = useStrings(agroStrings);
  const tFlight = useStrings(flightStrings);
  const { treatmentFields, applicatorFields } = describeLegalRecord(report, useFormatter());
  const plotFields = report.plots.map(({ name, reference }) => ({
    label: `${t('plotReference')}: ${name}`,
    value: reference,
  }));
  const remarksField = { label: tFlight('remarks'), value: report.remarks };
  const fields = [...plotFields, ...treatmentFields, ...applicatorFields, remarksField];
  return (
    <>
      <SectionHeader title={t('legalRecord')} size="small" />
      <Card gap="none">
        {fields.map((field, index) => field.value !== '' && <DetailRow key={index} {...field} />)}
        <Text variant="caption" color="tertiary">
          {t('retentionNote')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, condition: { minWidth: 96 } });
