import { defineStrings } from '../../i18n/strings';

export const dateRangeStrings = defineStrings('dateRange', {
  en: {
    anyDate: 'Any date',
    last30Days: 'Last 30 days',
    thisMonth: 'This month',
    thisYear: 'This year',
    lastYear: 'Last year',
    custom: 'Choose dates',
    dates: 'Dates',
    fromDate: 'From',
    toDate: 'To',
    since: 'Since {{date}}',
    until: 'Until {{date}}',
  },
  es: {
    anyDate: 'Cualquier fecha',
    last30Days: 'Últimos 30 días',
    thisMonth: 'Este mes',
    thisYear: 'Este año',
    lastYear: 'Año pasado',
    custom: 'Elegir fechas',
    dates: 'Fechas',
    fromDate: 'Desde',
    toDate: 'Hasta',
    since: 'Desde el {{date}}',
    until: 'Hasta el {{date}}',
  },
});
