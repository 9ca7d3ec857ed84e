import type { Language } from '../../i18n/language';
import type { ActId } from './legal-acts';

export interface TermContent {
  term: Record<Language, string>;
  /** Abbreviations and synonyms that search matches, besides the words of `term`. */
  aliases?: string[];
  actId: ActId;
  citation: string;
  /** A plain summary of the provision, not legal text. */
  definition: Record<Language, string>;
}
