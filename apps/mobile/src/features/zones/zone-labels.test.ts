import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { describeZoneCoverage, getZoneCitation, getZoneName } from './zone-labels';

it.each([
  ['CTR MADRID', 'CTR Madrid'],
  ['ATZ MADRID/TORREJÓN (RMZ)', 'ATZ Madrid/Torrejón (RMZ)'],
  ['PALACIO REAL Y CAMPO DEL MORO (Madrid)', 'Palacio Real y Campo del Moro (Madrid)'],
  ['TMA CANARIAS ÁREA B1', 'TMA Canarias Área B1'],
  ['LPEV - Aeródromo de Évora', 'LPEV - Aeródromo de Évora'],
  ['', 'Controlled airspace'],
])('shows the name "%s" as "%s"', (name, expected) => {
  expect(getZoneName({ name, type: 'controlled' }, 'en')).toBe(expected);
});

it.each([
  ['restricted-use-heliport-zone-spain', 'en', 'RD 517/2024, art. 41'],
  ['national-park-overflight-spain', 'es', 'Ley 30/2014, art. 7.3.e)'],
  ['conditions-in-geographical-zones', 'en', 'Reg. (EU) 2019/947, Article 15(1)'],
  ['conditions-in-geographical-zones', 'es', 'Reg. (UE) 2019/947, art. 15(1)'],
  ['from-a-newer-release', 'en', ''],
])('cites %s in %s as "%s"', (ruleRef, language, expected) => {
  expect(getZoneCitation(ruleRef, language)).toBe(expected);
});

it("qualifies the checked types in a flight's record", () => {
  const coverage = { coveredTypes: ['aerodrome'], dataDate: null };

  expect(describeZoneCoverage(coverage, createFormatter('en', DEFAULT_SETTINGS))).toMatch(
    /^Checked: aerodromes. The data has gaps, so other zones may apply. Not checked: heliports/,
  );
});
