import type { TermContent } from './glossary-term';
import { AGRICULTURE_TERMS } from './terms/agriculture.terms';
import { AIRSPACE_TERMS } from './terms/airspace.terms';
import { BASICS_TERMS } from './terms/basics.terms';
import { CATEGORIES_TERMS } from './terms/categories.terms';
import { EQUIPMENT_TERMS } from './terms/equipment.terms';
import { SAFETY_TERMS } from './terms/safety.terms';
import { SORA_TERMS } from './terms/sora.terms';
import { SPAIN_TERMS } from './terms/spain.terms';

const TERMS_BY_TOPIC = {
  basics: BASICS_TERMS,
  categories: CATEGORIES_TERMS,
  airspace: AIRSPACE_TERMS,
  spain: SPAIN_TERMS,
  equipment: EQUIPMENT_TERMS,
  safety: SAFETY_TERMS,
  sora: SORA_TERMS,
  agriculture: AGRICULTURE_TERMS,
};

export type GlossaryTopic = keyof typeof TERMS_BY_TOPIC;

export type GlossaryTermId = {
  [Topic in GlossaryTopic]: keyof (typeof TERMS_BY_TOPIC)[Topic];
}[GlossaryTopic];

export interface GlossaryTerm extends TermContent {
  id: GlossaryTermId;
  topic: GlossaryTopic;
}

export const GLOSSARY_TOPICS = Object.keys(TERMS_BY_TOPIC) as GlossaryTopic[];

export const GLOSSARY_TERMS: readonly GlossaryTerm[] = GLOSSARY_TOPICS.flatMap((topic) =>
  Object.entries<TermContent>(TERMS_BY_TOPIC[topic]).map(([id, content]) => ({
    ...content,
    id: id as GlossaryTermId,
    topic,
  })),
);

const termById = new Map<string, GlossaryTerm>(GLOSSARY_TERMS.map((term) => [term.id, term]));

export function findGlossaryTerm(termId: string): GlossaryTerm | undefined {
  return termById.get(termId);
}
