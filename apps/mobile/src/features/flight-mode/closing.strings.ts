import { defineStrings } from '../../i18n/strings';

export const closingStrings = defineStrings('flightClosing', {
  en: {
    title: 'Close flight',
    longFlightTitle: 'This flight ran for over 2 hours',
    longFlightMessage: 'If you forgot to end it, set the time when you landed.',
    clockChangeTitle: 'The phone’s clock was set back',
    clockChangeMessage: 'The flight time couldn’t be measured. Set the time when you landed.',
    landingTooLate: 'Landing must be within 24 hours of take-off.',
    confirmLanding: 'The landing time is correct',
    landingUnconfirmed: 'Confirm the landing time or change it.',
    landingAfterEnd: 'Landing can’t be after you ended the flight ({{time}}).',
    location: 'Location',
    locationUnconfirmed:
      'There was no GPS position at take-off. Check that this is where you flew.',
    placeName: 'Place name',
    remarksPlaceholder: 'What you did, and anything unusual',
    saveFlight: 'Save flight',
    saved: 'Flight saved to your logbook',
    agroTitle: 'Write the application report?',
    agroMessage:
      'Record the plots and doses of this flight for the grower. You can also do it later from the logbook.',
    agroConfirm: 'Write report',
    agroLater: 'Later',
  },
  es: {
    title: 'Cerrar vuelo',
    longFlightTitle: 'Este vuelo ha durado más de 2 horas',
    longFlightMessage: 'Si olvidaste terminarlo, indica la hora a la que aterrizaste.',
    clockChangeTitle: 'El reloj del teléfono se ha atrasado',
    clockChangeMessage: 'No se ha podido medir el vuelo. Indica la hora a la que aterrizaste.',
    landingTooLate: 'El aterrizaje debe ser en las 24 horas siguientes al despegue.',
    confirmLanding: 'La hora de aterrizaje es correcta',
    landingUnconfirmed: 'Confirma la hora de aterrizaje o cámbiala.',
    landingAfterEnd: 'El aterrizaje no puede ser posterior al fin del vuelo ({{time}}).',
    location: 'Ubicación',
    locationUnconfirmed: 'No había posición GPS al despegar. Comprueba que has volado aquí.',
    placeName: 'Nombre del lugar',
    remarksPlaceholder: 'Qué has hecho y cualquier incidencia',
    saveFlight: 'Guardar vuelo',
    saved: 'Vuelo guardado en tu diario',
    agroTitle: '¿Crear el informe de aplicación?',
    agroMessage:
      'Anota las parcelas y las dosis de este vuelo para el agricultor. También puedes hacerlo más tarde desde el diario.',
    agroConfirm: 'Crear informe',
    agroLater: 'Más tarde',
  },
});
