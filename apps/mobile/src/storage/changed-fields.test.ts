import { pickChangedFields } from './changed-fields';

it('returns a field that was cleared', () => {
  expect(pickChangedFields({ remarks: 'Windy' }, { remarks: '' })).toEqual({ remarks: '' });
});

it('omits an equal copy of a nested value', () => {
  expect(pickChangedFields({ site: { lat: 40 } }, { site: { lat: 40 } })).toEqual({});
});
