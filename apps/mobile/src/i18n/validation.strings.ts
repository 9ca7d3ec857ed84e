import { defineStrings } from './strings';

export const validationStrings = defineStrings('validation', {
  en: {
    required: 'Fill in this field.',
    tooLong: 'Use {{max}} characters or fewer.',
    notANumber: 'Enter a number, such as 12 or 2.5.',
    ambiguousNumber: '“{{text}}” can be read two ways. Enter {{whole}} or {{decimal}}.',
    notAnInteger: 'Enter a whole number.',
    notPositive: 'Enter a number above 0.',
    belowMinimum: 'Enter {{min}} or more.',
    aboveMaximum: 'Enter {{max}} or less.',
  },
  es: {
    required: 'Rellena este campo.',
    tooLong: 'Usa {{max}} caracteres como máximo.',
    notANumber: 'Escribe un número, como 12 o 2,5.',
    ambiguousNumber: '«{{text}}» se puede leer de dos formas. Escribe {{whole}} o {{decimal}}.',
    notAnInteger: 'Escribe un número entero.',
    notPositive: 'Escribe un número mayor que 0.',
    belowMinimum: 'Escribe {{min}} o más.',
    aboveMaximum: 'Escribe {{max}} o menos.',
  },
});
