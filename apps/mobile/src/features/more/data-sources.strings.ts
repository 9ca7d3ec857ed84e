import { defineStrings } from '../../i18n/strings';

export const dataSourceStrings = defineStrings('dataSources', {
  en: {
    online: 'Fetched online',
    bundled: 'Stored in the app',
    'weather.title': 'Weather forecast',
    'weather.credit': 'Weather data by Open-Meteo.com, CC BY 4.0. Wind is scaled to flight height.',
    'kp.title': 'Kp index',
    'kp.credit': 'NOAA Space Weather Prediction Center, public domain.',
    'traffic.title': 'Air traffic',
    'traffic.credit': 'adsb.lol and its volunteer receivers, ODbL 1.0.',
    'maps.title': 'Maps',
    'maps.credit': '© Mapbox, © OpenStreetMap contributors.',
    dataDate: 'Data from {{date}}',
    notIncluded: 'Not included in this version of the app',
    loadFailed: 'Couldn’t read the list of sources.',
  },
  es: {
    online: 'Consultados en línea',
    bundled: 'Incluidos en la app',
    'weather.title': 'Previsión meteorológica',
    'weather.credit':
      'Datos meteorológicos de Open-Meteo.com, CC BY 4.0. El viento se ajusta a la altura de vuelo.',
    'kp.title': 'Índice Kp',
    'kp.credit': 'NOAA Space Weather Prediction Center, dominio público.',
    'traffic.title': 'Tráfico aéreo',
    'traffic.credit': 'adsb.lol y sus receptores voluntarios, ODbL 1.0.',
    'maps.title': 'Mapas',
    'maps.credit': '© Mapbox, © colaboradores de OpenStreetMap.',
    dataDate: 'Datos del {{date}}',
    notIncluded: 'No se incluye en esta versión de la app',
    loadFailed: 'No se ha podido leer la lista de fuentes.',
  },
});
