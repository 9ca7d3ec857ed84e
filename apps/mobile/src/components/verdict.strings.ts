import type { Verdict } from '@hoverbook/core/verdict';
import { defineStrings } from '../i18n/strings';

export const verdictStrings = defineStrings<Verdict>('verdict', {
  en: { go: 'Go', caution: 'Caution', no_go: 'No-go', unknown: 'Unknown' },
  es: { go: 'Volar', caution: 'Precaución', no_go: 'No volar', unknown: 'Sin datos' },
});
