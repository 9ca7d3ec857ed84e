/** Extracts provisions from the Legalize project's Markdown, in which each paragraph is one line. */
import type { RuleParagraph } from '../../apps/mobile/src/features/glossary/rule-text';

const SECTION_START_PATTERN =
  /^#+ (Article \d|Artículo \d|UAS\.|SERA\.|PART |ANNEX|ANEXO|Appendix|ATTACHMENT|CHAPTER|CAPÍTULO|TÍTULO|SECTION|Sección|Disposición)/;

/** Editorial notes, images and footnotes. */
const NON_LEGAL_LINE_PATTERN = /^(>|!\[|\[\^)/;

/** Matches "(a)", "1.", "1.º" and "a)", each optionally indented and after a list dash. */
const MARKER_PATTERN = /^( *)(- )?(?:\((\w{1,5})\)|(\d+[a-z]?|[ivx]+)\.(º)?(?= )|([a-z])\))/;

const SPACES_PER_LEVEL = 3;

interface Marker {
  label: string;
  /** Equal for sibling subdivisions. */
  style: string;
  hasDash: boolean;
}

function parseMarker(line: string): Marker | null {
  const match = MARKER_PATTERN.exec(line);
  if (!match) return null;
  const [, indentation = '', dash, bracketedLabel, numberLabel, ordinalSign, letterLabel] = match;
  const label = bracketedLabel ?? numberLabel ?? letterLabel ?? '';
  const style = [indentation.length, dash, /^\d/.test(label), ordinalSign].join('|');
  return { label, style, hasDash: dash !== undefined };
}

function takeLinesUntil(lines: readonly string[], isEnd: (line: string) => boolean): string[] {
  const endIndex = lines.findIndex(isEnd);
  return lines.slice(0, endIndex === -1 ? undefined : endIndex);
}

function findSection(markdown: string, heading: string): string[] {
  const lines = markdown.replaceAll('\u00a0', ' ').replaceAll('*', '').split(/\r?\n/);
  const headingPattern = new RegExp(`^#+ ${heading.replaceAll('.', '\\.')}(\\.? |\\.?$)`);
  const headingIndex = lines.findIndex((line) => headingPattern.test(line));
  if (headingIndex === -1) throw new Error(`heading "${heading}" was not found`);
  return takeLinesUntil(lines.slice(headingIndex + 1), (line) => SECTION_START_PATTERN.test(line))
    .filter((line) => line.trim() !== '')
    .filter((line) => !NON_LEGAL_LINE_PATTERN.test(line));
}

/** Returns the subdivision `label` among those that have the style of the first marker. */
function findSubdivision(lines: readonly string[], label: string): string[] | null {
  const markers = lines.map(parseMarker);
  const style = markers.find((marker) => marker !== null)?.style;
  const startIndex = markers.findIndex(
    (marker) => marker?.label === label && marker.style === style,
  );
  const startLine = lines[startIndex];
  if (startLine === undefined) return null;
  const isListItem = markers[startIndex]?.hasDash === true;
  const isEnd = (line: string): boolean =>
    parseMarker(line)?.style === style || (isListItem && !/^[ -]/.test(line));
  return [startLine, ...takeLinesUntil(lines.slice(startIndex + 1), isEnd)];
}

/** Returns the Markdown lines at `markerPath` under `heading`: the whole section for an empty path. */
export function extractProvisionLines(
  markdown: string,
  heading: string,
  markerPath: readonly string[],
): string[] {
  let lines = findSection(markdown, heading);
  for (const [depth, label] of markerPath.entries()) {
    const subdivision = findSubdivision(depth === 0 ? lines : lines.slice(1), label);
    if (!subdivision) throw new Error(`marker "${label}" was not found under "${heading}"`);
    lines = subdivision;
  }
  return lines;
}

function toRuleParagraph(line: string): RuleParagraph {
  const [, indentation = '', dash] = /^( *)(- )?/.exec(line) ?? [];
  const text = line
    .replace(/^ *(- |#+ )?/, '')
    .replace(/ ?\(\[\^\w+\]\)|\[\^\w+\]/g, '')
    .replace(/(\[[^\]]*\])\(http[^)]*\)/g, '$1')
    .replace(/^(\(\w{1,5}\))(?=\S)/, '$1 ')
    .trim();
  return { depth: Math.floor(indentation.length / SPACES_PER_LEVEL) + (dash ? 1 : 0), text };
}

/** Removes the Markdown syntax of `lines` and keeps their words. The outermost level gets depth 0. */
export function toRuleParagraphs(lines: readonly string[]): RuleParagraph[] {
  const paragraphs = lines.map(toRuleParagraph);
  const minDepth = Math.min(...paragraphs.map((paragraph) => paragraph.depth));
  return paragraphs.map(({ depth, text }) => ({ depth: depth - minDepth, text }));
}

export function readVersionDate(markdown: string): string {
  const versionDate = /^last_updated: "(\d{4}-\d{2}-\d{2})"/m.exec(markdown)?.[1];
  if (!versionDate) throw new Error('the front matter has no last_updated date');
  return versionDate;
}
