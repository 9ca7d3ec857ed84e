import { defineStrings } from '../i18n/strings';

export const unreadableRecordStrings = defineStrings('unreadableRecords', {
  en: {
    invalidTitle_one: '1 saved record can’t be read',
    invalidTitle_other: '{{count}} saved records can’t be read',
    invalidMessage:
      'Lists and totals are incomplete. Nothing was deleted, and restoring a backup can repair this.',
    newerTitle_one: '1 record needs a newer Hoverbook',
    newerTitle_other: '{{count}} records need a newer Hoverbook',
    newerMessage: 'Lists and totals are incomplete until you update the app. Nothing was deleted.',
  },
  es: {
    invalidTitle_one: 'No se puede leer 1 registro guardado',
    invalidTitle_other: 'No se pueden leer {{count}} registros guardados',
    invalidMessage:
      'Las listas y los totales están incompletos. No se ha borrado nada, y restaurar una copia puede repararlo.',
    newerTitle_one: '1 registro necesita un Hoverbook más reciente',
    newerTitle_other: '{{count}} registros necesitan un Hoverbook más reciente',
    newerMessage:
      'Las listas y los totales estarán incompletos hasta que actualices la app. No se ha borrado nada.',
  },
});
