import { ListCard, ListRow, OptionsSheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { FlightHeightSheet } from '../../settings/FlightHeightSheet';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '../../settings/settings.schema';
import { useSettings } from '../../settings/settings.store';
import { moreStrings } from '../more.strings';
import { useUpdateSettings } from '../useUpdateSettings';

export function PreferencesCard({ onOpenUnits }: { onOpenUnits: () => void }): ReactNode {
  const t = useStrings(moreStrings);
  const { speed, height, temperature } = useFormatter();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'height' | 'language' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <ListRow
          icon="ruler"
          title={t('units')}
          subtitle={`${speed.symbol}, ${height.symbol}, ${temperature.symbol}`}
          onPress={onOpenUnits}
        />
        <ListRow
          icon="arrow-expand-vertical"
          title={t('defaultHeight')}
          subtitle={height.format(settings.defaultHeightM)}
          onPress={() => setOpenSheet('height')}
        />
        <ListRow
          icon="translate"
          title={t('language')}
          subtitle={t(`language.${settings.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('appearance')}
          subtitle={t(`appearance.${settings.appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </ListCard>
      <FlightHeightSheet
        isOpen={openSheet === 'height'}
        heightM={settings.defaultHeightM}
        onChange={(defaultHeightM) => updateSettings({ defaultHeightM })}
        onClose={closeSheet}
      />
      <OptionsSheet
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
        title={t('language')}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <OptionsSheet
        isOpen={openSheet === 'appearance'}
        onClose={closeSheet}
        title={t('appearance')}
        options={APPEARANCE_SETTINGS.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </>
  );
}
