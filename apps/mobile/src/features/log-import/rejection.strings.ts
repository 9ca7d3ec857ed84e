import { defineStrings } from '../../i18n/strings';

export const rejectionStrings = defineStrings('logRejection', {
  en: {
    unrecognizedTitle: 'Unrecognized file',
    tooLargeTitle: 'File too large',
    unreadableTitle: 'Couldn’t read this file',
    unrecognized:
      'Choose a DJIFlightRecord .txt file, a CSV export or a video’s .SRT file. Photos, videos and the aircraft’s own .DAT files can’t be imported.',
    too_large: 'The limit is {{maxSizeMb}} MB. If this is a video, choose its .SRT file instead.',
    too_long:
      'Its times span more than {{maxDurationH}} hours, so it is damaged or isn’t a single flight.',
    unreadable: 'If it’s in cloud storage, download it to this phone and choose it again.',
    agras_kml:
      'This is an Agras KML export, which has no times or heights. Choose the flight record or its CSV export.',
    mission_plan: 'This is a Litchi mission plan. Choose the log of the flight itself.',
    no_samples: 'It has column names but no flight data. Export the flight again.',
    unsorted_rows: 'Its rows aren’t in time order. Choose the original export.',
    unclosed_quote:
      'Row {{row}} has a quotation mark that is never closed. Choose the original export.',
    missing_column:
      'The column “{{column}}” is missing. Export the flight again with all its columns.',
    unknown_unit:
      'The column “{{column}}” has a unit that Hoverbook doesn’t know. Export in metres or feet.',
    invalid_number:
      '“{{value}}” in row {{row}}, column “{{column}}”, isn’t a clear number. Choose the original export.',
    invalid_date:
      '“{{value}}” in row {{row}} isn’t a full date and time. A spreadsheet may have changed it: choose the original export.',
    ambiguous_date:
      '“{{value}}” in row {{row}} could be day first or month first. Choose the original export, or save dates as year-month-day.',
  },
  es: {
    unrecognizedTitle: 'Archivo no reconocido',
    tooLargeTitle: 'Archivo demasiado grande',
    unreadableTitle: 'No se ha podido leer',
    unrecognized:
      'Elige un archivo DJIFlightRecord .txt, una exportación CSV o el archivo .SRT de un vídeo. No se pueden importar fotos, vídeos ni los archivos .DAT de la aeronave.',
    too_large: 'El límite es de {{maxSizeMb}} MB. Si es un vídeo, elige su archivo .SRT.',
    too_long: 'Abarca más de {{maxDurationH}} horas, así que está dañado o no es un único vuelo.',
    unreadable: 'Si está en la nube, descárgalo en este teléfono y vuelve a elegirlo.',
    agras_kml:
      'Es una exportación KML de Agras, sin tiempos ni alturas. Elige el registro de vuelo o su exportación CSV.',
    mission_plan: 'Es un plan de misión de Litchi. Elige el registro del vuelo realizado.',
    no_samples: 'Tiene nombres de columna, pero no datos de vuelo. Vuelve a exportar el vuelo.',
    unsorted_rows: 'Sus filas no están en orden cronológico. Elige la exportación original.',
    unclosed_quote:
      'La fila {{row}} tiene unas comillas sin cerrar. Elige la exportación original.',
    missing_column:
      'Falta la columna «{{column}}». Vuelve a exportar el vuelo con todas sus columnas.',
    unknown_unit:
      'La columna «{{column}}» usa una unidad que Hoverbook no conoce. Exporta en metros o pies.',
    invalid_number:
      '«{{value}}», en la fila {{row}} y la columna «{{column}}», no es un número claro. Elige la exportación original.',
    invalid_date:
      '«{{value}}», en la fila {{row}}, no es una fecha y hora completa. Una hoja de cálculo puede haberla cambiado: elige la exportación original.',
    ambiguous_date:
      '«{{value}}», en la fila {{row}}, puede empezar por el día o por el mes. Elige la exportación original o guarda las fechas como año-mes-día.',
  },
});
