import { normalizeSearchText } from '@hoverbook/core/text';
import { type Language, LANGUAGES } from '../../i18n/language';
import type { GlossaryTerm } from './glossary-terms';

/** A lower rank is a better match. */
const RANK_BY_MATCH = {
  exactTitle: 0,
  exactName: 1,
  titlePrefix: 2,
  keywordPrefixes: 3,
  keywordSubstring: 4,
  fullText: 5,
};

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

/** Returns `null` if `entry` does not match. */
function rankEntry(entry: SearchEntry, phrase: string, wordPrefixes: string[]): number | null {
  if (!wordPrefixes.every((prefix) => entry.fullText.includes(prefix))) {
    return entry.keywords.includes(phrase.trim()) ? RANK_BY_MATCH.keywordSubstring : null;
  }
  if (entry.title === phrase) return RANK_BY_MATCH.exactTitle;
  if (entry.names.includes(phrase)) return RANK_BY_MATCH.exactName;
  if (entry.title.startsWith(phrase)) return RANK_BY_MATCH.titlePrefix;
  return wordPrefixes.every((prefix) => entry.keywords.includes(prefix))
    ? RANK_BY_MATCH.keywordPrefixes
    : RANK_BY_MATCH.fullText;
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
