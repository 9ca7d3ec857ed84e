import { defineStrings } from '../../i18n/strings';

export const settingsStrings = defineStrings('settings', {
  en: {
    flightHeight: 'Flight height',
    flightHeightHint: 'Wind and gusts are calculated for this height.',
    aboveGround: 'Above ground',
    commonHeights: 'Common heights',
  },
  es: {
    flightHeight: 'Altura de vuelo',
    flightHeightHint: 'El viento y las rachas se calculan para esta altura.',
    aboveGround: 'Sobre el suelo',
    commonHeights: 'Alturas habituales',
  },
});
