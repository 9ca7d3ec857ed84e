import { normalizeSearchText } from '@hoverbook/core/text';
import type { AgroReport, Plot, QuantityUnit } from './agro-report.schema';
import { getProductUnit } from './application.rules';

const MAX_SUGGESTION_COUNT = 12;

export interface Suggestion {
  name: string;
}

interface CropSuggestion extends Suggestion {
  eppoCode: string;
}

interface ProductSuggestion extends Suggestion {
  authorizationNumber: string;
  unit: QuantityUnit;
}

/** Entries of earlier reports, most recently saved first, each name once. */
export interface ReportHistory {
  growers: Suggestion[];
  crops: CropSuggestion[];
  products: ProductSuggestion[];
  /** Plot names repeat between farms, so only the plots of `grower` are returned. */
  listPlots: (grower: string) => Plot[];
  applicatorLicence: string;
}

function normalizeName(name: string): string {
  return normalizeSearchText(name.trim());
}

function removeDuplicates<T extends Suggestion>(suggestions: readonly T[]): T[] {
  const suggestionByName = new Map<string, T>();
  for (const suggestion of suggestions) {
    const name = normalizeName(suggestion.name);
    if (!suggestionByName.has(name)) suggestionByName.set(name, suggestion);
  }
  return [...suggestionByName.values()];
}

function listProducts(report: AgroReport): ProductSuggestion[] {
  const { product: name, productAuthorizationNumber: authorizationNumber } = report;
  return [
    { name, authorizationNumber, unit: getProductUnit(report) },
    ...report.additionalProducts,
  ];
}

export function createReportHistory(allReports: readonly AgroReport[]): ReportHistory {
  const reports = [...allReports].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return {
    growers: removeDuplicates(reports.map(({ grower }) => ({ name: grower }))),
    crops: removeDuplicates(reports.map(({ crop, eppoCode }) => ({ name: crop, eppoCode }))),
    products: removeDuplicates(reports.flatMap(listProducts)),
    listPlots(grower) {
      const name = normalizeName(grower);
      const growerReports = reports.filter((report) => normalizeName(report.grower) === name);
      return removeDuplicates(growerReports.flatMap((report) => report.plots));
    },
    applicatorLicence: reports.find((report) => report.applicatorLicence)?.applicatorLicence ?? '',
  };
}

/** Returns the suggestions that contain `text`, ignoring case and accents, and differ from it. */
export function filterSuggestions<T extends Suggestion>(
  suggestions: readonly T[],
  text: string,
): T[] {
  const query = normalizeName(text);
  return suggestions
    .filter(({ name }) => name !== text && normalizeName(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
