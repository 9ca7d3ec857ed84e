import { List, Row, Sheet, Stack, SwitchRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { zoneLabelStrings } from '../zone-labels.strings';
import { ZONE_LAYER_IDS, type ZoneLayerId } from '../zone-map.rules';
import { OPEN_CATEGORY_CEILING_M } from '../zone-query.rules';
import { zoneStrings } from '../zones.strings';
import { ZoneIcon } from './ZoneIcon';

interface LayersSheetProps {
  isOpen: boolean;
  hiddenLayerIds: readonly ZoneLayerId[];
  onChange: (hiddenLayerIds: ZoneLayerId[]) => void;
  onClose: () => void;
}

export function LayersSheet({
  isOpen,
  hiddenLayerIds,
  onChange,
  onClose,
}: LayersSheetProps): ReactNode {
  const t = useStrings(zoneStrings);
  const tLabels = useStrings(zoneLabelStrings);
  const height = useFormatter().height.format(OPEN_CATEGORY_CEILING_M);

  function setVisibility(layerId: ZoneLayerId, isVisible: boolean): void {
    const otherIds = hiddenLayerIds.filter((id) => id !== layerId);
    onChange(isVisible ? otherIds : [...otherIds, layerId]);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('layersTitle')}
      subtitle={t('layersSubtitle')}
    >
      <List>
        {ZONE_LAYER_IDS.map((layerId) => (
          <Row key={layerId} gap="md">
            <ZoneIcon layerId={layerId} hasOutline />
            <Stack fill>
              <SwitchRow
                label={
                  layerId === 'overhead'
                    ? t('overheadLayer', { height })
                    : tLabels(`types.${layerId}`)
                }
                value={!hiddenLayerIds.includes(layerId)}
                onChange={(isVisible) => setVisibility(layerId, isVisible)}
              />
            </Stack>
          </Row>
        ))}
      </List>
    </Sheet>
  );
}
