/**
 * The countries that get a zone asset: the 31 EASA states and the microstates that they enclose.
 * Values are ISO 3166-1 numeric codes, by which Natural Earth identifies territories.
 */
// prettier-ignore
const NUMERIC_CODES_BY_COUNTRY = {
  AT: [40], BE: [56], BG: [100], CH: [756], CY: [196], CZ: [203], DE: [276], DK: [208], EE: [233],
  ES: [724], FI: [246, 248], FR: [250], GR: [300], HR: [191], HU: [348], IE: [372], IS: [352],
  IT: [380], LI: [438], LT: [440], LU: [442], LV: [428], MT: [470], NL: [528], NO: [578],
  PL: [616], PT: [620], RO: [642], SE: [752], SI: [705], SK: [703],
  AD: [20], GI: [292], MC: [492], SM: [674], VA: [336],
};

export type CountryCode = keyof typeof NUMERIC_CODES_BY_COUNTRY;

export const COUNTRY_CODES = Object.keys(NUMERIC_CODES_BY_COUNTRY) as CountryCode[];

export function findCountryCode(numericCode: number): CountryCode | null {
  return COUNTRY_CODES.find((code) => NUMERIC_CODES_BY_COUNTRY[code].includes(numericCode)) ?? null;
}
