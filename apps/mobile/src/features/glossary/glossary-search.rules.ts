import { normalizeSearchText } from '@hoverbook/core/text';
import { type Language, LANGUAGES } from '../../i18n/language';
import type { GlossaryTerm } from './glossary-terms';

/** Each text holds normalized words, with a space before every word. */
interface SearchEntry {
  term: GlossaryTerm;
  /** The title without its parenthesis, the abbreviation in that parenthesis, and the aliases. */
  names: string[];
  title: string;
  /** The titles in all languages and the aliases. */
  keywords: string;
  fullText: string;
}

/** In alphabetical order of the titles. */
type GlossaryIndex = readonly SearchEntry[];

function toSearchText(text: string): string {
  const words = normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
  return words.map((word) => ` ${word}`).join('');
}

function createSearchEntry(term: GlossaryTerm, language: Language): SearchEntry {
  const title = term.term[language];
  const aliases = term.aliases ?? [];
  const keywords = toSearchText(
    [...LANGUAGES.map((code) => term.term[code]), ...aliases].join(' '),
  );
  return {
    term,
    names: [...title.split('('), ...aliases].map(toSearchText),
    title: toSearchText(title),
    keywords,
    fullText: keywords + toSearchText(`${term.citation} ${term.definition[language]}`),
  };
}

export function createGlossaryIndex(
  terms: readonly GlossaryTerm[],
  language: Language,
): GlossaryIndex {
  return terms
    .map((term) => createSearchEntry(term, language))
    .sort((first, second) => (first.title < second.title ? -1 : 1));
}

/** Returns a lower rank for a better match, and `null` for none. */
function rankEntry(entry: SearchEntry, phrase: string, wordPrefixes: string[]): number | null {
  if (!wordPrefixes.every((prefix) => entry.fullText.includes(prefix))) {
    return entry.keywords.includes(phrase.trim()) ? 4 : null;
  }
  if (entry.title === phrase) return 0;
  if (entry.names.includes(phrase)) return 1;
  if (entry.title.startsWith(phrase)) return 2;
  return wordPrefixes.every((prefix) => entry.keywords.includes(prefix)) ? 3 : 5;
}

/** Returns matches in a term's name before matches in its citation or definition. */
export function searchGlossary(index: GlossaryIndex, query: string): GlossaryTerm[] {
  const phrase = toSearchText(query);
  if (phrase === '') return query.trim() === '' ? index.map((entry) => entry.term) : [];
  const wordPrefixes = phrase.split(/(?= )/);
  const termsByRank: GlossaryTerm[][] = [];
  for (const entry of index) {
    const rank = rankEntry(entry, phrase, wordPrefixes);
    if (rank !== null) (termsByRank[rank] ??= []).push(entry.term);
  }
  return termsByRank.flat();
}
