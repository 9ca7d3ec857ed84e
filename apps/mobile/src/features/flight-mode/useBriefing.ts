import { MINUTE_MS, toIsoInstant } from '@hoverbook/core/time';
import { showToast, useConfirm } from '@hoverbook/ui';
import { useSaveAction } from '../../components/useSaveAction';
import { useStrings } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useNow } from '../../platform/useNow';
import { useDatabase, useRecord, useStoredValue } from '../../storage/useDatabase';
import { usePreFlightRuns } from '../checklists/checklists.store';
import type { Drone } from '../drones/drone.schema';
import type { OperationType } from '../flights/flight.schema';
import type { BriefingWarning } from '../flights/snapshot.schema';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import { riskAssessmentCollection } from '../risk/risk-assessment.schema';
import { useFlightHeight } from '../weather/flight-height.store';
import { type OutlookState, useOutlook } from '../weather/useOutlook';
import { createWeatherSnapshot } from '../weather/weather-snapshot.rules';
import { useZoneCheck } from '../zones/useZoneCheck';
import { getSelectedAssessmentId, listBriefingWarnings } from './flight-mode.rules';
import { assessmentSelectionValue, operationTypeValue } from './flight-mode.schema';
import { startFlight } from './flight-mode.service';
import { flightModeStrings } from './flight-mode.strings';

interface BriefingModel {
  zoneCheck: ReturnType<typeof useZoneCheck>;
  weather: OutlookState;
  operationType: OperationType;
  assessmentId: string | null;
  selectOperationType: (operationType: OperationType) => void;
  selectAssessment: (assessmentId: string | null) => void;
  requestStart: () => Promise<void>;
}

export function useBriefing(drone: Drone): BriefingModel {
  const t = useStrings(flightModeStrings);
  const database = useDatabase();
  const { getNowMs } = useDependencies();
  const confirm = useConfirm();
  const save = useSaveAction();

  const location = useCurrentLocation();
  const { heightM } = useFlightHeight();
  const weather = useOutlook(location.coordinates, drone, heightM);
  const zoneCheck = useZoneCheck(location.coordinates);
  const checklist = usePreFlightRuns();
  const [operationType, storedOperationType] = useStoredValue(operationTypeValue);
  const [selection, storedSelection] = useStoredValue(assessmentSelectionValue);
  const selectedAssessmentId = getSelectedAssessmentId(selection, useNow(MINUTE_MS));
  const assessment = useRecord(riskAssessmentCollection, selectedAssessmentId);
  const assessmentId = assessment && !assessment.archived ? assessment.id : null;

  function confirmWarnings(warnings: BriefingWarning[]): Promise<boolean> {
    const reasons = warnings.map((warning) => t(`warning.${warning}`));
    return confirm({
      title: t('warningTitle'),
      message: [...reasons, t('warningRecorded')].join('\n'),
      confirmLabel: t('startAnyway'),
      isDestructive: warnings.includes('weather_no_go'),
    });
  }

  async function requestStart(): Promise<void> {
    const conditions = { limits: drone, heightM, nowMs: getNowMs() };
    const weatherSnapshot = weather.forecast && createWeatherSnapshot(weather.forecast, conditions);
    const warnings = listBriefingWarnings(weatherSnapshot, checklist.isComplete);
    if (warnings.length > 0 && !(await confirmWarnings(warnings))) return;

    const briefing = {
      droneId: drone.id,
      site: { ...location.coordinates, name: location.name },
      isSiteConfirmed: !location.isFallback,
      operationType,
      weatherSnapshot,
      zoneSnapshot: zoneCheck.snapshot,
      checklistRunIds: checklist.runIds,
      riskAssessmentId: assessmentId,
      acknowledgedWarnings: warnings,
    };
    await save(() => {
      const flight = startFlight(database, briefing, getNowMs());
      if (!flight) showToast(t('alreadyRunning'), 'info');
    });
  }

  return {
    zoneCheck,
    weather,
    operationType,
    assessmentId,
    selectOperationType: (value) => save(() => storedOperationType.set(value)),
    selectAssessment: (id) =>
      save(() => storedSelection.set(id ? { id, selectedAt: toIsoInstant(getNowMs()) } : null)),
    requestStart,
  };
}
