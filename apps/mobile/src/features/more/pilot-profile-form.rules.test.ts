import { createFormatter } from '../../i18n/formatter';
import { EMPTY_PILOT_PROFILE } from '../settings/pilot-profile.schema';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { createProfileFormSchema, toProfileFormValues } from './pilot-profile-form.rules';

function saveUnedited(fields) {
  const formatter = createFormatter('es', DEFAULT_SETTINGS);
  return createProfileFormSchema(formatter).parse(
    toProfileFormValues({ ...EMPTY_PILOT_PROFILE, ...fields }, formatter),
  );
}

it.each([0, 1, 59, 751])('keeps %d prior minutes through the hours field', (priorFlightMin) => {
  expect(saveUnedited({ priorFlightMin }).priorFlightMin).toBe(priorFlightMin);
});

it('drops the secret characters of an operator registration', () => {
  expect(saveUnedited({ operatorNumber: 'ESPsample0000001-xyz' }).operatorNumber).toBe(
    'ESPsample0000001',
  );
});
