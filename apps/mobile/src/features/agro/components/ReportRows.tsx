import { Badge, ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { AgroDraft } from '../agro-draft.schema';
import { formatArea } from '../agro-report.presenter';
import type { AgroReport } from '../agro-report.schema';
import { useJobFlights } from '../agro-report.store';
import { agroStrings } from '../agro.strings';
import { summarizeApplication } from '../application.rules';

function useJobSubtitle({ flightSnapshots, product }: AgroReport | AgroDraft): string {
  const formatter = useFormatter();
  const [{ startAt, timeZone }] = useJobFlights(flightSnapshots);
  return [formatter.formatDate(startAt, timeZone), product].filter(Boolean).join(' · ');
}

/** A product name can be long, and the `subtitle` of a `ListRow` is never truncated. */
function JobSubtitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="tertiary" numberOfLines={2}>
      {text}
    </Text>
  );
}

export function ReportRow({ report }: { report: AgroReport }): ReactNode {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const subtitle = useJobSubtitle(report);
  const area = formatArea(summarizeApplication(report).areaHa, formatter);
  return (
    <ListRow
      icon="sprout"
      tone="success"
      title={report.grower}
      value={area}
      aria-label={[report.grower, subtitle, area].join(', ')}
      onPress={() => navigation.navigate('AgroReport', { reportId: report.id })}
    >
      <JobSubtitle text={subtitle} />
    </ListRow>
  );
}

export function DraftRow({ draft }: { draft: AgroDraft }): ReactNode {
  const t = useStrings(agroStrings);
  const navigation = useAppNavigation();
  const title = draft.grower.trim() || t('unfinishedReport');
  const subtitle = useJobSubtitle(draft);
  return (
    <ListRow
      icon="pencil-outline"
      tone="warning"
      title={title}
      aria-label={[title, subtitle, t('draft')].join(', ')}
      trailing={<Badge label={t('draft')} tone="warning" />}
      onPress={() => navigation.navigate('AgroReport', { reportId: draft.reportId })}
    >
      <JobSubtitle text={subtitle} />
    </ListRow>
  );
}
