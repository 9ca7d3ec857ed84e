import { defineStrings } from '../../i18n/strings';

export const cloudBackupStrings = defineStrings('cloudBackup', {
  en: {
    title: 'Cloud backup',
    'status.signedOut': 'For campus students',
    'status.otherAccount': 'Linked to another account',
    'status.off': 'Backup is off',
    'status.syncing': 'Backing up…',
    'status.upToDate': 'Up to date',
    'status.pending': 'Changes waiting',
    'status.offline': 'Waiting for a connection',
    'status.retrying': 'Trying again',
    'status.refused': 'Backup refused',
    'status.incomplete': 'Backup incomplete',
    'status.expired': 'Sign in again',
    signedOutMessage:
      'Sign in to the campus to keep a copy of your logbook in the cloud. Without an account, you can save a backup file.',
    otherAccountMessage:
      'This phone’s logbook has been backed up by another student, and logbooks are never mixed. You can use the campus as usual. To back up to your own account, delete the local data first.',
    'notice.offline':
      'You’re offline. Your logbook is safe on this phone and will be backed up later.',
    'notice.retrying':
      'The backup didn’t finish. Your logbook is safe on this phone, and Hoverbook keeps trying.',
    'notice.refused':
      'The cloud refused the backup. Your logbook is safe on this phone. If this continues, ask your school.',
    'notice.expired':
      'Your session has expired, so backup is paused. Your logbook is safe on this phone.',
    'notice.deletedElsewhere':
      'The cloud backup was deleted from another phone, so backup is now off. Your logbook is safe on this phone.',
    'notice.deletionIncomplete':
      'Deleting the cloud backup didn’t finish. Delete it again when you’re online.',
    rejected_one: 'The cloud refused 1 change. It’s safe on this phone.',
    rejected_other: 'The cloud refused {{count}} changes. They’re safe on this phone.',
    skipped_one:
      '1 record in the cloud can’t be opened by this version. Update Hoverbook to get it.',
    skipped_other:
      '{{count}} records in the cloud can’t be opened by this version. Update Hoverbook to get them.',
    signIn: 'Sign in',
    saveBackupFile: 'Save a backup file',
    deleteLocalData: 'Delete local data',
    account: 'Account',
    flights: 'Flights on this phone',
    lastBackup: 'Last backup',
    notYet: 'Not yet',
    pendingChanges: 'Changes to upload',
    uploadedTitle: 'Goes to the cloud',
    uploadedText:
      'Completed flights with their drones, checklists, assessments, agro reports and log summaries, your saved sites and your pilot profile.',
    localTitle: 'Stays on this phone',
    localText: 'Photos and flight tracks. A backup file includes them.',
    localTextWithMedia: 'Flight tracks. A backup file includes them. Photos are uploaded.',
    turnOn: 'Turn on backup',
    turnOnTitle_one: 'Back up 1 flight?',
    turnOnTitle_other: 'Back up {{count}} flights?',
    turnOnMessage:
      'This phone’s logbook will be linked to the account of {{name}}. Flights already in that backup are added here.',
    turnOnConfirm: 'Turn on',
    turnOnFailed: 'Couldn’t turn on backup. Check your connection and try again.',
    backUpNow: 'Back up now',
    turnOff: 'Turn off backup',
    deleteBackup: 'Delete cloud backup',
    deleting: 'Deleting…',
    deleteTitle: 'Delete your cloud backup?',
    deleteMessage:
      'The logbook on this phone stays. Backup turns off on all your phones. Flights that exist only in the cloud are lost.',
    deleted: 'Cloud backup deleted',
    deleteFailed: 'Couldn’t delete the cloud backup.',
  },
  es: {
    title: 'Copia en la nube',
    'status.signedOut': 'Para alumnos del campus',
    'status.otherAccount': 'Vinculada a otra cuenta',
    'status.off': 'Copia desactivada',
    'status.syncing': 'Copiando…',
    'status.upToDate': 'Al día',
    'status.pending': 'Cambios pendientes',
    'status.offline': 'Esperando conexión',
    'status.retrying': 'Reintentando',
    'status.refused': 'Copia rechazada',
    'status.incomplete': 'Copia incompleta',
    'status.expired': 'Vuelve a iniciar sesión',
    signedOutMessage:
      'Inicia sesión en el campus para guardar una copia de tu diario en la nube. Sin cuenta, puedes guardar un archivo de copia.',
    otherAccountMessage:
      'El diario de este teléfono ya tiene copia en la cuenta de otro alumno, y los diarios nunca se mezclan. Puedes usar el campus con normalidad. Para hacer copias en tu cuenta, elimina antes los datos locales.',
    'notice.offline':
      'No tienes conexión. Tu diario está a salvo en este teléfono y se copiará más tarde.',
    'notice.retrying':
      'La copia no ha terminado. Tu diario está a salvo en este teléfono y Hoverbook lo sigue intentando.',
    'notice.refused':
      'La nube ha rechazado la copia. Tu diario está a salvo en este teléfono. Si sigue ocurriendo, consulta a tu escuela.',
    'notice.expired':
      'Tu sesión ha caducado y la copia está en pausa. Tu diario está a salvo en este teléfono.',
    'notice.deletedElsewhere':
      'La copia en la nube se eliminó desde otro teléfono y ha quedado desactivada. Tu diario está a salvo en este teléfono.',
    'notice.deletionIncomplete':
      'No se ha terminado de eliminar la copia en la nube. Vuelve a eliminarla cuando tengas conexión.',
    rejected_one: 'La nube ha rechazado 1 cambio. Está a salvo en este teléfono.',
    rejected_other: 'La nube ha rechazado {{count}} cambios. Están a salvo en este teléfono.',
    skipped_one:
      'Esta versión no puede abrir 1 registro de la nube. Actualiza Hoverbook para recibirlo.',
    skipped_other:
      'Esta versión no puede abrir {{count}} registros de la nube. Actualiza Hoverbook para recibirlos.',
    signIn: 'Iniciar sesión',
    saveBackupFile: 'Guardar un archivo de copia',
    deleteLocalData: 'Eliminar datos locales',
    account: 'Cuenta',
    flights: 'Vuelos en el teléfono',
    lastBackup: 'Última copia',
    notYet: 'Todavía no',
    pendingChanges: 'Cambios por subir',
    uploadedTitle: 'Se guarda en la nube',
    uploadedText:
      'Los vuelos terminados con sus drones, listas, evaluaciones, informes agro y resúmenes de registros, tus lugares guardados y tu perfil de piloto.',
    localTitle: 'Se queda en el teléfono',
    localText: 'Las fotos y las rutas de vuelo. Un archivo de copia sí las incluye.',
    localTextWithMedia:
      'Las rutas de vuelo. Un archivo de copia sí las incluye. Las fotos se suben.',
    turnOn: 'Activar la copia',
    turnOnTitle_one: '¿Copiar 1 vuelo a la nube?',
    turnOnTitle_other: '¿Copiar {{count}} vuelos a la nube?',
    turnOnMessage:
      'El diario de este teléfono quedará vinculado a la cuenta de {{name}}. Los vuelos que ya estén en esa copia se añadirán aquí.',
    turnOnConfirm: 'Activar',
    turnOnFailed: 'No se ha podido activar la copia. Comprueba tu conexión e inténtalo de nuevo.',
    backUpNow: 'Hacer copia ahora',
    turnOff: 'Desactivar la copia',
    deleteBackup: 'Eliminar la copia en la nube',
    deleting: 'Eliminando…',
    deleteTitle: '¿Eliminar tu copia en la nube?',
    deleteMessage:
      'El diario de este teléfono se conserva. La copia se desactiva en todos tus teléfonos. Los vuelos que solo estén en la nube se pierden.',
    deleted: 'Copia en la nube eliminada',
    deleteFailed: 'No se ha podido eliminar la copia en la nube.',
  },
});
