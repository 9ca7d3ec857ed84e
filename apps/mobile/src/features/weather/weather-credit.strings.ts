import { defineStrings } from '../../i18n/strings';

/** CC BY 4.0 requires the provider, the licence and our modification wherever the data appears. */
export const weatherCreditStrings = defineStrings('weatherCredit', {
  en: {
    provider: 'Weather data by Open-Meteo.com',
    licence: 'CC BY 4.0',
    modification: 'Wind scaled to flight height. Kp from NOAA SWPC.',
    printedCredit:
      'Weather data by Open-Meteo.com (https://open-meteo.com/), licensed under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).',
  },
  es: {
    provider: 'Datos de Open-Meteo.com',
    licence: 'CC BY 4.0',
    modification: 'Viento ajustado a la altura de vuelo. Kp de NOAA SWPC.',
    printedCredit:
      'Datos meteorológicos de Open-Meteo.com (https://open-meteo.com/), con licencia CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).',
  },
});
