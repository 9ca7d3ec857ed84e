import { ListCard, ListRow, SectionHeader } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useRecord } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { AssessmentPickerSheet } from './components/AssessmentPickerSheet';
import { AssessmentRow } from './components/AssessmentRow';
import { riskAssessmentCollection } from './risk-assessment.schema';
import { riskStrings } from './risk.strings';
import { useFlightAttachment } from './useFlightAttachment';

export function FlightAssessmentSection({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(riskStrings);
  const flight = useRecord(flightCollection, flightId);
  const assessment = useRecord(riskAssessmentCollection, flight?.riskAssessmentId);
  const setFlightAssessment = useFlightAttachment();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!flight) return null;

  const isAttached = flight.riskAssessmentId !== null;
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <>
      <SectionHeader
        size="small"
        title={t('riskAssessment')}
        action={isAttached ? { label: t('change'), onPress: openPicker } : undefined}
      />
      <ListCard>
        {assessment && <AssessmentRow assessment={assessment} />}
        {isAttached && !assessment && (
          <ListRow
            icon="shield-off-outline"
            tone="warning"
            title={t('notFoundTitle')}
            subtitle={t('notFoundMessage')}
          />
        )}
        {!isAttached && (
          <ListRow
            icon="shield-alert"
            title={t('attachAssessment')}
            subtitle={t('noneAttached')}
            onPress={openPicker}
          />
        )}
      </ListCard>
      <AssessmentPickerSheet
        isOpen={isPickerOpen}
        selectedId={flight.riskAssessmentId}
        onSelect={(assessmentId) => void setFlightAssessment(flight, assessmentId)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
