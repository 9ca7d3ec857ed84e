export interface ImageSize {
  width: number;
  height: number;
}

/** Encodes an image as a JPEG whose longer edge is at most `maxEdgePx`. It never enlarges. */
export interface ImageScaler {
  /** Resolves to a temporary URI. */
  downscaleToFile: (uri: string, maxEdgePx: number) => Promise<string>;
  downscaleToDataUri: (uri: string, maxEdgePx: number) => Promise<string>;
}

export function calculateScaledSize({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
