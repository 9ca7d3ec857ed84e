import type { CampusFailure } from '@hoverbook/core/campus-error';
import { defineStrings } from '../../i18n/strings';

export const failureStrings = defineStrings<CampusFailure>('campusFailure', {
  en: {
    'wrong-password': 'Wrong username or password.',
    offline: 'You’re offline. Connect to the internet and try again.',
    'too-many-attempts': 'Too many attempts. Wait 15 minutes and try again.',
    'campus-unavailable': 'The campus is unavailable. Try again in a few minutes.',
    'account-needs-action':
      'Your account needs attention. Sign in on the campus website to see why.',
    'session-expired': 'Your campus session has ended.',
    'not-available': 'This is no longer available on the campus.',
    'class-not-open': 'This class isn’t open right now. Try again when it starts.',
  },
  es: {
    'wrong-password': 'Usuario o contraseña incorrectos.',
    offline: 'No tienes conexión. Conéctate a internet y vuelve a intentarlo.',
    'too-many-attempts': 'Demasiados intentos. Espera 15 minutos y vuelve a intentarlo.',
    'campus-unavailable': 'El campus no está disponible. Inténtalo en unos minutos.',
    'account-needs-action':
      'Tu cuenta necesita una revisión. Entra en la web del campus para ver el motivo.',
    'session-expired': 'Tu sesión del campus ha caducado.',
    'not-available': 'Esto ya no está disponible en el campus.',
    'class-not-open': 'Esta clase no está abierta ahora. Inténtalo cuando empiece.',
  },
});
