/** Returns `undefined` for missing or malformed `text`, which every stored schema rejects. */
export function parseJson(text: string | undefined): unknown {
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
