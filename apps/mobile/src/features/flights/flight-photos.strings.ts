import { defineStrings } from '../../i18n/strings';

export const photoStrings = defineStrings('flightPhotos', {
  en: {
    photos: 'Photos',
    photoCount: '{{current}} of {{max}}',
    photoLabel: 'Photo {{number}}',
    addPhoto: 'Add photo',
    takePhoto: 'Take a photo',
    chooseFromLibrary: 'Choose from library',
    cameraDenied: 'Camera access is off. You can allow it in your phone’s settings.',
    addFailed: 'Couldn’t add the photo. Check your phone’s free space and try again.',
    missing: 'Not on this phone',
    missingMessage:
      'This photo is on another device. To bring it here, restore a backup file made on that device.',
    removePhoto: 'Remove photo',
    removeTitle: 'Remove this photo?',
    removeMissingMessage:
      'With cloud backup on, it’s also deleted from the device that has it. This can’t be undone.',
    removeMessage: 'It will be deleted from this flight. This can’t be undone.',
  },
  es: {
    photos: 'Fotos',
    photoCount: '{{current}} de {{max}}',
    photoLabel: 'Foto {{number}}',
    addPhoto: 'Añadir foto',
    takePhoto: 'Hacer una foto',
    chooseFromLibrary: 'Elegir de la galería',
    cameraDenied: 'El acceso a la cámara está desactivado. Puedes permitirlo en los ajustes.',
    addFailed: 'No se ha podido añadir la foto. Comprueba el espacio libre e inténtalo de nuevo.',
    missing: 'No está en este teléfono',
    missingMessage:
      'Esta foto está en otro dispositivo. Para traerla, restaura un archivo de copia hecho en él.',
    removePhoto: 'Quitar foto',
    removeTitle: '¿Quitar esta foto?',
    removeMissingMessage:
      'Con la copia en la nube activada, también se elimina del dispositivo que la tiene. No se puede deshacer.',
    removeMessage: 'Se eliminará de este vuelo. No se puede deshacer.',
  },
});
