import { buildRecordHeader } from '../../../test/builders';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { findPlaceName } from './place-name.rules';
import { TownIndex } from './town-index';

const sources = {
  sites: [
    { ...buildRecordHeader('site'), name: 'North gate', lat: 40.5722, lon: -3.531 },
    { ...buildRecordHeader('site'), name: 'South gate', lat: 40.5712, lon: -3.531 },
  ],
  towns: new TownIndex([['Cobeña', 'ES', 40.5667, -3.5, 4176]]),
  formatter: createFormatter('en', DEFAULT_SETTINGS),
};

describe('findPlaceName', () => {
  it('prefers the nearest saved site', () => {
    expect(findPlaceName({ lat: 40.572, lon: -3.531 }, sources)).toBe('North gate');
  });

  it('names a point in a town after the town', () => {
    expect(findPlaceName({ lat: 40.57, lon: -3.5 }, sources)).toBe('Cobeña');
  });

  it('names a point outside a town as near it', () => {
    expect(findPlaceName({ lat: 40.6, lon: -3.5 }, sources)).toBe('Near Cobeña');
  });

  it('uses the coordinates far from every town', () => {
    expect(findPlaceName({ lat: 42, lon: -20 }, sources)).toBe('42.0000, −20.0000');
  });

  it('uses the coordinates while the towns are unavailable', () => {
    expect(findPlaceName({ lat: 40.57, lon: -3.5 }, { ...sources, towns: undefined })).toBe(
      '40.5700, −3.5000',
    );
  });
});
