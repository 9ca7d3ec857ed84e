import type { StringKey } from '../../../i18n/strings';
import type { SoraStep } from './sora-steps.rules';
import type { soraTermStrings } from './sora-terms.strings';

export const TERM_IDS_BY_STEP: Record<SoraStep, StringKey<typeof soraTermStrings>[]> = {
  operation: ['sora', 'specific-category', 'vlos', 'bvlos'],
  intrinsic_grc: [
    'intrinsic-grc',
    'characteristic-dimension',
    'operational-volume',
    'ground-risk-buffer',
  ],
  mitigations: ['sheltering', 'robustness'],
  final_grc: ['intrinsic-grc', 'certified-category'],
  initial_arc: [
    'air-risk-class',
    'airspace-encounter-category',
    'transponder-mandatory-zone-tmz',
    'atypical-air-environment',
  ],
  residual_arc: ['air-risk-class', 'vlos', 'airspace-observer'],
  sail: ['sail', 'oso'],
  summary: [
    'sail',
    'tmpr',
    'oso',
    'containment',
    'adjacent-ground-area',
    'operations-manual',
    'emergency-response-plan',
  ],
};
