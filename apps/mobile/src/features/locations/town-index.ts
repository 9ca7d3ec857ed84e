import {
  calculateDistanceM,
  type Coordinates,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@hoverbook/core/geodesy';
import type { TownRow } from '@hoverbook/core/reference-asset';
import { normalizeSearchText } from '@hoverbook/core/text';
import { ALIASES_BY_TOWN_NAME } from './town-aliases';

export interface Town extends Coordinates {
  name: string;
  countryCode: string;
}

interface NearestTown {
  town: Town;
  distanceM: number;
}

interface NameIndex {
  /** The rows of the towns, each followed by a copy for every alias. */
  rows: TownRow[];
  /** Every normalized name in row order, each with a line feed on both sides. */
  text: string;
  /** The offset in `text` of the line feed before each name. */
  offsets: number[];
}

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};

function normalizeTownText(text: string): string {
  return normalizeSearchText(text)
    .replace(/[ßæœøłđðþħı]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/ ?[-'’.,/()][-'’.,/() ]*/g, ' ');
}

function addAliasRows(townRows: readonly TownRow[]): TownRow[] {
  const unusedAliases = new Map(Object.entries(ALIASES_BY_TOWN_NAME));
  const rows: TownRow[] = [];
  for (const row of townRows) {
    rows.push(row);
    const aliases = unusedAliases.get(row[0]);
    if (!aliases) continue;
    const [name, ...fields] = row;
    for (const alias of aliases) rows.push([alias, ...fields]);
    // An alias belongs only to the most populous town of that name.
    unusedAliases.delete(name);
  }
  return rows;
}

function buildNameIndex(townRows: readonly TownRow[]): NameIndex {
  const rows = addAliasRows(townRows);
  const text = `\n${normalizeTownText(rows.map((row) => row[0]).join('\n'))}\n`;
  const offsets: number[] = [];
  for (let offset = 0; offsets.length < rows.length; offset = text.indexOf('\n', offset + 1)) {
    offsets.push(offset);
  }
  return { rows, text, offsets };
}

/** Returns the index of the last entry of `offsets` that is at most `offset`. */
function findRowIndex(offsets: readonly number[], offset: number): number {
  let low = 0;
  let high = offsets.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((offsets[middle] ?? Infinity) <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function toTown([name, countryCode, lat, lon]: TownRow): Town {
  return { name, countryCode, lat, lon };
}

/** Offline lookup of towns by name and by position. `rows` are ordered most populous first. */
export class TownIndex {
  private nameIndex: NameIndex | undefined;

  constructor(private readonly rows: readonly TownRow[]) {}

  /**
   * Returns towns in which every term of `query` starts a word: whole-name matches first, then
   * name prefixes, then the rest, each by population.
   */
  search(query: string, maxCount: number): Town[] {
    const terms = normalizeTownText(query).split(/\s+/).filter(Boolean);
    if (terms.length === 0) return [];
    const { rows, text, offsets } = (this.nameIndex ??= buildNameIndex(this.rows));
    const phrase = terms.join(' ');
    const longestTerm = terms.reduce((longest, term) =>
      term.length > longest.length ? term : longest,
    );
    const matchingRows = new Set<TownRow>();

    // One native `indexOf` over all names replaces an interpreted loop over the rows.
    for (const pattern of new Set([
      `\n${phrase}\n`,
      `\n${phrase}`,
      `\n${longestTerm}`,
      ` ${longestTerm}`,
    ])) {
      let offset = text.indexOf(pattern);
      while (offset !== -1 && matchingRows.size < maxCount) {
        const rowIndex = findRowIndex(offsets, offset);
        const row = rows[rowIndex];
        const words = text.slice(offsets[rowIndex], offsets[rowIndex + 1]).replace('\n', ' ');
        if (row && terms.every((term) => words.includes(` ${term}`))) matchingRows.add(row);
        offset = text.indexOf(pattern, offset + 1);
      }
    }
    return [...matchingRows].map(toTown);
  }

  findNearest(point: Coordinates, maxDistanceM: number): NearestTown | null {
    const latRadiusDeg = maxDistanceM / METRES_PER_DEGREE;
    const lonRadiusDeg = latRadiusDeg / Math.cos(point.lat * RADIANS_PER_DEGREE);
    const [south, north] = [point.lat - latRadiusDeg, point.lat + latRadiusDeg];
    const [west, east] = [point.lon - lonRadiusDeg, point.lon + lonRadiusDeg];
    const candidateRows = this.rows.filter(
      (row) => row[2] >= south && row[2] <= north && row[3] >= west && row[3] <= east,
    );

    let nearest: NearestTown | null = null;
    for (const town of candidateRows.map(toTown)) {
      const distanceM = calculateDistanceM(point, town);
      if (distanceM < (nearest?.distanceM ?? maxDistanceM)) nearest = { town, distanceM };
    }
    return nearest;
  }
}
