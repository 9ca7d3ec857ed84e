import type { Language } from '../../i18n/language';

export interface LegalPublisher {
  name: string;
  attribution: string;
  /** The language of the text that the app carries. */
  language: Language;
  getUrl: (actId: string, readerLanguage: Language) => string;
}

export const EUR_LEX: LegalPublisher = {
  name: 'EUR-Lex',
  attribution: '© European Union, https://eur-lex.europa.eu',
  language: 'en',
  getUrl: (actId, readerLanguage) =>
    `https://eur-lex.europa.eu/legal-content/${readerLanguage.toUpperCase()}/TXT/?uri=CELEX:${actId}`,
};

export const BOE: LegalPublisher = {
  name: 'BOE',
  attribution: 'Agencia Estatal Boletín Oficial del Estado (https://www.boe.es)',
  language: 'es',
  getUrl: (actId) => `https://www.boe.es/buscar/act.php?id=${actId}`,
};

/** EASA's reuse terms differ from those of legislation, so the app only links to its text. */
const EASA: LegalPublisher = {
  name: 'EASA',
  attribution: '© European Union Aviation Safety Agency',
  language: 'en',
  getUrl: () =>
    'https://www.easa.europa.eu/en/document-library/agency-decisions/ed-decision-2025018r',
};

/** An id is the act's CELEX or BOE number. */
export const PUBLISHER_BY_ACT_ID = {
  '32009L0128': EUR_LEX,
  '32009L0147': EUR_LEX,
  '32009R1107': EUR_LEX,
  '32012R0923': EUR_LEX,
  '32014R0376': EUR_LEX,
  '32018R1139': EUR_LEX,
  '32019R0945': EUR_LEX,
  '32019R0947': EUR_LEX,
  '32021R0664': EUR_LEX,
  '32023R0564': EUR_LEX,
  'BOE-A-2007-21490': BOE,
  'BOE-A-2012-11605': BOE,
  'BOE-A-2014-12588': BOE,
  'BOE-A-2018-15406': BOE,
  'BOE-A-2024-11377': BOE,
  'sora-amc': EASA,
} satisfies Record<string, LegalPublisher>;

export type ActId = keyof typeof PUBLISHER_BY_ACT_ID;
