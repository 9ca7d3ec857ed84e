import type { FieldsBlock } from '../../export/document';
import { describePilot } from '../../export/record-fields';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { getDeviceTimeZone } from '../../platform/device-time-zone';
import type { PilotProfile } from '../settings/pilot-profile.schema';
import type { RiskAssessment } from './risk-assessment.schema';
import { riskStrings } from './risk.strings';

export interface DocumentContext {
  formatter: Formatter;
  pilotProfile: PilotProfile;
}

/** An assessment has no site, so its date is in the device's time zone. */
export function formatAssessmentDate({ assessedAt }: RiskAssessment, formatter: Formatter): string {
  return formatter.formatDate(assessedAt, getDeviceTimeZone());
}

/** States when, by whom and with which `method` the assessment was made. */
export function buildProvenanceBlock(
  assessment: RiskAssessment,
  method: string,
  { formatter, pilotProfile }: DocumentContext,
): FieldsBlock {
  const t = createTranslator(riskStrings, formatter.language);
  const fields = [
    { label: t('assessedOn'), value: formatAssessmentDate(assessment, formatter) },
    { label: t('method'), value: method },
    ...describePilot(pilotProfile, formatter).filter(({ value }) => value !== ''),
  ];
  return { type: 'fields', fields };
}
