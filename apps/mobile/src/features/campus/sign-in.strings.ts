import { defineStrings } from '../../i18n/strings';

export const signInStrings = defineStrings('campusSignIn', {
  en: {
    signIn: 'Sign in',
    title: 'Your courses, anywhere',
    message: 'Sign in with your campus account for lessons, live classes and certificates.',
    expiredTitle: 'Sign in again',
    expiredMessage: 'Your campus session has ended. Your saved courses are still here.',
    username: 'Username',
    password: 'Password',
    usernameRequired: 'Enter your campus username.',
    passwordRequired: 'Enter your password.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    forgotPassword: 'Forgot your password?',
    toolsNote: 'The pilot tools are free and need no account.',
    notConfiguredTitle: 'The campus isn’t connected',
    notConfiguredMessage:
      'This version of the app has no school campus. Weather, zones, checklists and your logbook all work.',
  },
  es: {
    signIn: 'Iniciar sesión',
    title: 'Tus cursos, a mano',
    message: 'Entra con tu cuenta del campus para ver lecciones, clases en directo y certificados.',
    expiredTitle: 'Vuelve a iniciar sesión',
    expiredMessage: 'Tu sesión del campus ha caducado. Tus cursos guardados siguen aquí.',
    username: 'Usuario',
    password: 'Contraseña',
    usernameRequired: 'Escribe tu usuario del campus.',
    passwordRequired: 'Escribe tu contraseña.',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    forgotPassword: '¿Olvidaste tu contraseña?',
    toolsNote: 'Usa las herramientas de piloto gratis y sin cuenta.',
    notConfiguredTitle: 'El campus no está conectado',
    notConfiguredMessage:
      'Esta versión de la app no tiene campus. La meteo, las zonas, las listas y tu diario funcionan igual.',
  },
});
