/** The towns asset is a JSON array of these rows, most populous first. */
export type TownRow = [
  name: string,
  countryCode: string,
  lat: number,
  lon: number,
  population: number,
];
