import { ChipRow, ListCard, ListRow, SectionHeader, SwipeToConfirm } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { TabScreen } from '../../../components/TabScreen';
import { useStrings } from '../../../i18n/useLocale';
import { PreFlightChecklistRow } from '../../checklists/PreFlightChecklistRow';
import { ActiveDroneSheet } from '../../drones/ActiveDroneSheet';
import type { Drone } from '../../drones/drone.schema';
import { useDroneSummary } from '../../drones/useDroneSummary';
import { OperationTypeChips } from '../../flights/OperationTypeChips';
import { AssessmentPickerRow } from '../../risk/AssessmentPickerRow';
import { WeatherCredit } from '../../weather/WeatherCredit';
import { WeatherRow } from '../../weather/WeatherRow';
import { flightModeStrings } from '../flight-mode.strings';
import { useBriefing } from '../useBriefing';
import { LocationRow } from './LocationRow';
import { ZonesRow } from './ZonesRow';

export function BriefingView({ drone }: { drone: Drone }): ReactNode {
  const t = useStrings(flightModeStrings);
  const summarizeDrone = useDroneSummary();
  const briefing = useBriefing(drone);
  const [isDroneSheetOpen, setIsDroneSheetOpen] = useState(false);
  const { weather, zoneCheck } = briefing;

  return (
    <TabScreen
      title={t('title')}
      onRefresh={weather.refreshOutlook}
      footer={
        <SwipeToConfirm
          label={t('swipeToStart')}
          gestureTestId="start-flight"
          onConfirm={briefing.requestStart}
        />
      }
    >
      <ListCard>
        <ListRow
          icon="quadcopter"
          title={drone.name}
          subtitle={summarizeDrone(drone)}
          onPress={() => setIsDroneSheetOpen(true)}
        />
        <LocationRow />
      </ListCard>
      <ChipRow>
        <OperationTypeChips
          value={briefing.operationType}
          onChange={briefing.selectOperationType}
        />
      </ChipRow>
      <SectionHeader title={t('briefing')} />
      <ListCard>
        <WeatherRow state={weather} />
        <ZonesRow snapshot={zoneCheck.snapshot} isLoading={zoneCheck.status === 'loading'} />
        <PreFlightChecklistRow />
        <AssessmentPickerRow
          assessmentId={briefing.assessmentId}
          onChange={briefing.selectAssessment}
        />
      </ListCard>
      {weather.outlook && <WeatherCredit isCentered />}
      <ActiveDroneSheet isOpen={isDroneSheetOpen} onClose={() => setIsDroneSheetOpen(false)} />
    </TabScreen>
  );
}
