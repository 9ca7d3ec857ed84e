import { normalizeSearchText, splitSearchTerms } from '@hoverbook/core/text';
import { SPEED_CONVERTERS } from '@hoverbook/core/units';
import { DRONE_PRESETS, type DronePreset } from './drone-presets';

export interface PresetLimits extends Omit<DronePreset, 'maxWindMs'> {
  maxWindKmh: number;
  maxGustKmh: number;
  rainOk: boolean;
}

/**
 * Manufacturers rarely publish a gust limit, so it equals the wind limit. An IP rating is no
 * approval for rain, so `rainOk` is false.
 */
export function toDroneLimits({ maxWindMs, ...preset }: DronePreset): PresetLimits {
  const maxWindKmh = Math.floor(SPEED_CONVERTERS.ms.toStored(maxWindMs));
  return { ...preset, maxWindKmh, maxGustKmh: maxWindKmh, rainOk: false };
}

/** Returns the model without its manufacturer: "Mini 4 Pro". */
export function getShortModelName(preset: DronePreset): string {
  return preset.model.slice(preset.model.indexOf(' ') + 1);
}

function toCompactText(text: string): string {
  return normalizeSearchText(text).replace(/[\s_-]/g, '');
}

export function searchPresets(query: string): DronePreset[] {
  const terms = splitSearchTerms(query).map(toCompactText);
  return DRONE_PRESETS.filter((preset) =>
    terms.every((term) => toCompactText(preset.model).includes(term)),
  );
}

/** Matches the whole model name, with or without the manufacturer. */
export function findPresetByModel(model: string): DronePreset | undefined {
  const compactModel = toCompactText(model);
  return DRONE_PRESETS.find((preset) =>
    [preset.model, getShortModelName(preset)].map(toCompactText).includes(compactModel),
  );
}
