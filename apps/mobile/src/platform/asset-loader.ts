type FontFileName = `Inter_${'400Regular' | '600SemiBold' | '700Bold'}.ttf`;

/** The reference data build writes the files of `reference-data/`, as `.bin` or `.geojson`. */
export type AssetName = `reference-data/${string}` | `fonts/${FontFileName}`;

/** Reads files that ship with the app, outside the JavaScript bundle. An unknown name rejects. */
export interface AssetLoader {
  readText: (name: AssetName) => Promise<string>;
  readBase64: (name: AssetName) => Promise<string>;
}
