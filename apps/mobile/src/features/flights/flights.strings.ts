import { defineStrings } from '../../i18n/strings';

export const flightStrings = defineStrings('flights', {
  en: {
    operationType: 'Operation type',
    'operation.open': 'Open',
    'operation.specific': 'Specific',
    'operation.agro': 'Agro',
    'operation.training': 'Training',
    'warning.weather_no_go': 'Took off with a No-go weather verdict.',
    'warning.checklist_incomplete': 'Took off without a complete pre-flight checklist.',
    flightCount_one: '1 flight',
    flightCount_other: '{{count}} flights',
    unknownLocation: 'Unknown location',
    unreadableAttachments_one:
      '1 photo or flight record that may belong to this flight could not be read and is not included.',
    unreadableAttachments_other:
      '{{count}} photos or flight records that may belong to this flight could not be read and are not included.',
    unknownDrone: 'Unknown drone',
    takeOff: 'Take-off',
    landing: 'Landing',
    duration: 'Duration',
    remarks: 'Remarks',
    batteries: 'Batteries used',
    landingBeforeTakeOff: 'Landing can’t be before take-off.',
  },
  es: {
    operationType: 'Tipo de operación',
    'operation.open': 'Abierta',
    'operation.specific': 'Específica',
    'operation.agro': 'Agro',
    'operation.training': 'Prácticas',
    'warning.weather_no_go': 'Despegó con el veredicto meteorológico «No volar».',
    'warning.checklist_incomplete': 'Despegó sin completar la lista prevuelo.',
    flightCount_one: '1 vuelo',
    flightCount_other: '{{count}} vuelos',
    unknownLocation: 'Lugar desconocido',
    unreadableAttachments_one:
      'Falta 1 foto o registro que podría ser de este vuelo, porque no se ha podido leer.',
    unreadableAttachments_other:
      'Faltan {{count}} fotos o registros que podrían ser de este vuelo, porque no se han podido leer.',
    unknownDrone: 'Dron desconocido',
    takeOff: 'Despegue',
    landing: 'Aterrizaje',
    duration: 'Duración',
    remarks: 'Observaciones',
    batteries: 'Baterías usadas',
    landingBeforeTakeOff: 'El aterrizaje no puede ser anterior al despegue.',
  },
});
