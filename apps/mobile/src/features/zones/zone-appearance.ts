import type { Accent, IconName } from '@hoverbook/ui';
import type { ZoneLayerId } from './zone-map.rules';

interface LayerAppearance {
  icon: IconName;
  accent: Accent;
  fillOpacity: number;
  isDashed: boolean;
}

export const APPEARANCE_BY_LAYER: Record<ZoneLayerId, LayerAppearance> = {
  aerodrome: { icon: 'airplane', accent: 'red', fillOpacity: 0.12, isDashed: false },
  heliport: { icon: 'helicopter', accent: 'violet', fillOpacity: 0.1, isDashed: false },
  controlled: { icon: 'radar', accent: 'blue', fillOpacity: 0.035, isDashed: true },
  restricted: { icon: 'cancel', accent: 'amber', fillOpacity: 0.12, isDashed: false },
  national_park: { icon: 'image-filter-hdr', accent: 'teal', fillOpacity: 0.22, isDashed: false },
  protected: { icon: 'pine-tree', accent: 'green', fillOpacity: 0.14, isDashed: false },
  overhead: { icon: 'arrow-collapse-up', accent: 'slate', fillOpacity: 0, isDashed: true },
};
