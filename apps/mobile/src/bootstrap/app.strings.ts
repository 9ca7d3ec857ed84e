import { defineStrings } from '../i18n/strings';

export const appStrings = defineStrings('app', {
  en: {
    'tab.Before': 'Before',
    'tab.Flight': 'Flight',
    'tab.Logbook': 'Logbook',
    'tab.Campus': 'Campus',
    'tab.More': 'More',
    flightInProgress: 'Flight in progress',
    flightNotSaved: 'Landed. Finish logging your flight',
    errorTitle: 'Something went wrong',
    errorMessage:
      'Your saved flights and records are safe, and a flight in progress keeps running.',
  },
  es: {
    'tab.Before': 'Antes',
    'tab.Flight': 'Vuelo',
    'tab.Logbook': 'Diario',
    'tab.Campus': 'Campus',
    'tab.More': 'Más',
    flightInProgress: 'Vuelo en curso',
    flightNotSaved: 'En tierra. Termina de registrar el vuelo',
    errorTitle: 'Algo ha salido mal',
    errorMessage:
      'Tus vuelos y registros guardados están a salvo, y un vuelo en curso sigue contando.',
  },
});
