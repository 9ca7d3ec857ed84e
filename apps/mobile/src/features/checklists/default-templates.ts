import type { Language } from '../../i18n/language';
import { createTranslator, type StringKey } from '../../i18n/strings';
import type { ChecklistPhase, ChecklistTemplate } from './checklist.schema';
import { defaultTemplateStrings } from './default-templates.strings';

type TextKey = StringKey<typeof defaultTemplateStrings>;

interface TemplateDefinition {
  id: string;
  nameKey: TextKey;
  phase: ChecklistPhase;
  /** An item's id is also the key of its text. */
  items: { id: TextKey; isOptional?: boolean; legalBasis?: string }[];
}

export const SPRAYING_TEMPLATE_ID = 'default-spraying';

/** UAS.OPEN and UAS.SPEC are points of the Annex to Regulation (EU) 2019/947. */
const TEMPLATE_DEFINITIONS: TemplateDefinition[] = [
  {
    id: 'default-pre-flight',
    nameKey: 'preFlight',
    phase: 'pre',
    items: [
      { id: 'fitToFly', legalBasis: 'UAS.OPEN.060(2)(a)' },
      { id: 'competency', legalBasis: 'UAS.OPEN.060(1)(a)' },
      { id: 'permissions' },
      { id: 'zones', legalBasis: 'UAS.OPEN.060(1)(b)' },
      { id: 'airTrafficServices', isOptional: true, legalBasis: 'UAS.SPEC.060(2)(d)' },
      { id: 'weather' },
      { id: 'surroundings', legalBasis: 'UAS.OPEN.060(1)(c)' },
      { id: 'emergencyResponse', legalBasis: 'UAS.OPEN.060(3)' },
      { id: 'airframe', legalBasis: 'UAS.OPEN.060(1)(d)' },
      { id: 'operatorNumber', legalBasis: '2019/947, art. 14(8)' },
      { id: 'mass', legalBasis: 'UAS.OPEN.060(1)(e)' },
      { id: 'batteries' },
      { id: 'remoteId', legalBasis: 'UAS.OPEN.060(1)(d)' },
      { id: 'returnToHome' },
      { id: 'nightLight', isOptional: true, legalBasis: 'UAS.OPEN.060(2)(g)' },
      { id: 'crewBriefing', isOptional: true },
    ],
  },
  {
    id: SPRAYING_TEMPLATE_ID,
    nameKey: 'spraying',
    phase: 'pre',
    items: [
      { id: 'sprayAuthorisation', legalBasis: '2009/128, art. 9' },
      { id: 'applicatorCard', legalBasis: 'RD 1311/2012, VI.5' },
      { id: 'productLabel', legalBasis: 'RD 1311/2012, art. 27–28' },
      { id: 'plot' },
      { id: 'bufferStrips', legalBasis: 'RD 1311/2012, VI.6' },
      { id: 'areaClear' },
      { id: 'sprayWind', legalBasis: 'RD 1311/2012, art. 31.4' },
      { id: 'sprayConditions' },
      { id: 'protectiveEquipment' },
      { id: 'spraySystem' },
      { id: 'fullTankMass' },
      { id: 'spillKit', isOptional: true },
    ],
  },
  {
    id: 'default-post-flight',
    nameKey: 'postFlight',
    phase: 'post',
    items: [
      { id: 'powerOff' },
      { id: 'damage' },
      { id: 'batteryCondition' },
      { id: 'occurrences', legalBasis: '2019/947, art. 19(2)' },
      { id: 'operationClosed', isOptional: true },
      { id: 'media', isOptional: true },
      { id: 'storageCharge', isOptional: true },
      { id: 'site' },
    ],
  },
];

export function isDefaultTemplate(templateId: string): boolean {
  return TEMPLATE_DEFINITIONS.some(({ id }) => id === templateId);
}

export function createDefaultTemplates(language: Language): ChecklistTemplate[] {
  const t = createTranslator(defaultTemplateStrings, language);
  return TEMPLATE_DEFINITIONS.map(({ id, nameKey, phase, items }) => ({
    id,
    name: t(nameKey),
    phase,
    items: items.map((item, order) => ({
      id: item.id,
      text: t(item.id),
      required: !item.isOptional,
      order,
      legalBasis: item.legalBasis ?? null,
    })),
  }));
}
