import { defineStrings } from '../i18n/strings';

export const componentStrings = defineStrings('components', {
  en: {
    decrease: 'Decrease',
    increase: 'Increase',
    resizePanel: 'Resize the panel',
    chooseDate: 'Choose a date',
    chooseTime: 'Choose a time',
    dateOf: '{{label}}, date',
    timeOf: '{{label}}, time',
    missingRecordTitle: 'This is no longer here',
    missingRecordMessage: 'It may have been deleted. Your other records are not affected.',
    goBack: 'Go back',
    readDisclaimer: 'Opens the full disclaimer',
  },
  es: {
    decrease: 'Reducir',
    increase: 'Aumentar',
    resizePanel: 'Cambiar el tamaño del panel',
    chooseDate: 'Elige una fecha',
    chooseTime: 'Elige una hora',
    dateOf: '{{label}}, fecha',
    timeOf: '{{label}}, hora',
    missingRecordTitle: 'Esto ya no está aquí',
    missingRecordMessage: 'Puede que se haya eliminado. El resto de tus registros sigue igual.',
    goBack: 'Volver',
    readDisclaimer: 'Abre el aviso legal completo',
  },
});
