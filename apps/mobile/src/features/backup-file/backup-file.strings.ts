import { defineStrings } from '../../i18n/strings';

export const backupFileStrings = defineStrings('backupFile', {
  en: {
    title: 'Backup file',
    lastBackup: 'Last backup',
    noBackup: 'No backup yet',
    lastBackupOn: 'Last saved {{date}}',
    hasChanges: 'Your records have changed since then.',
    noChanges: 'Your records haven’t changed since then.',
    noBackupMessage: 'If you lose this phone, you could lose your logbook with it.',
    contentTitle: 'Everything in one file',
    contentText:
      'All your records, settings, photos and flight tracks, but no unsaved drafts. The file isn’t encrypted.',
    destinationTitle: 'Store it somewhere else',
    destinationText: 'Choose a cloud drive, or copy the file to a computer afterwards.',
    saveBackup: 'Save backup file',
    restore: 'Restore from a file',
    restoreHint: 'Adds records and deletes nothing',
    'progress.saving': 'Saving backup…',
    'progress.verifying': 'Checking the file…',
    'progress.restoring': 'Restoring…',
    keepOpen: 'Keep Hoverbook open until this finishes.',
    savedTitle: 'Backup saved',
    savedMessage: 'It’s in the folder you chose.',
    missingFiles_one: '1 photo or track isn’t on this phone, so it isn’t in the file.',
    missingFiles_other:
      '{{count}} photos or tracks aren’t on this phone, so they aren’t in the file.',
    unreadable_one: '1 record in the file can’t be read, so it can’t be restored.',
    unreadable_other: '{{count}} records in the file can’t be read, so they can’t be restored.',
    restoreTitle: 'Restore the backup from {{date}}?',
    restoreMessage_one:
      'It has 1 flight. Newer edits on this phone are kept, and records you deleted come back.',
    restoreMessage_other:
      'It has {{count}} flights. Newer edits on this phone are kept, and records you deleted come back.',
    restoreConfirm: 'Restore',
    restoredTitle: 'Backup restored',
    restoredMessage: 'Records added or updated: {{records}}. Photos and tracks: {{files}}.',
    nothingRestored: 'This phone already had every record in the file.',
    saveFailedTitle: 'Backup not saved',
    saveFailed: 'The file couldn’t be written. Check the free space, or choose another folder.',
    restoreFailedTitle: 'Backup not restored',
    restoreFailed:
      'The file couldn’t be read, or this phone ran out of space. Nothing was lost. Restore it again to continue.',
    'problem.foreign': 'This isn’t a Hoverbook backup file. Nothing was changed.',
    'problem.damaged':
      'This backup is damaged or incomplete. Copy it again or choose another one. Nothing was changed.',
    'problem.newer':
      'This backup is from a newer version of Hoverbook. Update the app first. Nothing was changed.',
    'problem.tooLarge':
      'A backup file holds up to 4 GB, or 60,000 photos and tracks. Yours are over that limit.',
    'problem.flightInProgress':
      'This backup has a flight in progress, and so does this phone. Finish yours first. Nothing was changed.',
  },
  es: {
    title: 'Archivo de copia',
    lastBackup: 'Última copia',
    noBackup: 'Aún no hay copia',
    lastBackupOn: 'Guardada el {{date}}',
    hasChanges: 'Tus registros han cambiado desde entonces.',
    noChanges: 'Tus registros no han cambiado desde entonces.',
    noBackupMessage: 'Si pierdes este teléfono, podrías perder tu diario con él.',
    contentTitle: 'Todo en un archivo',
    contentText:
      'Todos tus registros, ajustes, fotos y rutas, salvo los borradores. El archivo no va cifrado.',
    destinationTitle: 'Guárdalo en otro sitio',
    destinationText: 'Elige una unidad en la nube o copia después el archivo a un ordenador.',
    saveBackup: 'Guardar una copia',
    restore: 'Restaurar una copia',
    restoreHint: 'Añade registros sin eliminar nada',
    'progress.saving': 'Guardando copia…',
    'progress.verifying': 'Comprobando el archivo…',
    'progress.restoring': 'Restaurando…',
    keepOpen: 'Mantén Hoverbook abierto hasta que termine.',
    savedTitle: 'Copia guardada',
    savedMessage: 'Está en la carpeta que has elegido.',
    missingFiles_one: '1 foto o ruta no está en este teléfono, así que no va en el archivo.',
    missingFiles_other:
      '{{count}} fotos o rutas no están en este teléfono, así que no van en el archivo.',
    unreadable_one: '1 registro del archivo no se puede leer ni restaurar.',
    unreadable_other: '{{count}} registros del archivo no se pueden leer ni restaurar.',
    restoreTitle: '¿Restaurar la copia del {{date}}?',
    restoreMessage_one:
      'Tiene 1 vuelo. Se conservan los cambios más recientes de este teléfono y vuelven los registros que eliminaste.',
    restoreMessage_other:
      'Tiene {{count}} vuelos. Se conservan los cambios más recientes de este teléfono y vuelven los registros que eliminaste.',
    restoreConfirm: 'Restaurar',
    restoredTitle: 'Copia restaurada',
    restoredMessage: 'Registros añadidos o actualizados: {{records}}. Fotos y rutas: {{files}}.',
    nothingRestored: 'Este teléfono ya tenía todos los registros del archivo.',
    saveFailedTitle: 'La copia no se ha guardado',
    saveFailed:
      'No se ha podido escribir el archivo. Comprueba el espacio libre o elige otra carpeta.',
    restoreFailedTitle: 'La copia no se ha restaurado',
    restoreFailed:
      'No se ha podido leer el archivo o el teléfono se ha quedado sin espacio. No se ha perdido nada. Restáuralo de nuevo para continuar.',
    'problem.foreign': 'Este archivo no es una copia de Hoverbook. No se ha cambiado nada.',
    'problem.damaged':
      'Esta copia está dañada o incompleta. Vuelve a copiarla o elige otra. No se ha cambiado nada.',
    'problem.newer':
      'Esta copia es de una versión más reciente de Hoverbook. Actualiza antes la app. No se ha cambiado nada.',
    'problem.tooLarge':
      'Un archivo de copia admite hasta 4 GB o 60.000 fotos y rutas. Las tuyas superan ese límite.',
    'problem.flightInProgress':
      'Esta copia tiene un vuelo en curso y este teléfono también. Termina antes el tuyo. No se ha cambiado nada.',
  },
});
