import { type Language, LANGUAGES } from '../../apps/mobile/src/i18n/language';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  width: number;
  height: number;
}

export const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 640 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

export const ALL_VARIANTS: Variant[] = [PHONE_SIZE, SMALL_PHONE_SIZE].flatMap((size) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    LANGUAGES.map((language) => ({
      name: `${colorScheme}-${language}-${size.width}`,
      colorScheme,
      language,
      ...size,
    })),
  ),
);

/** Two variants that between them show both schemes, languages and sizes. */
export const QUICK_VARIANTS = ALL_VARIANTS.filter(({ name }) =>
  ['light-en-390', 'dark-es-320'].includes(name),
);
