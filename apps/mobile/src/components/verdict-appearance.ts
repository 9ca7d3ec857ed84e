import type { Verdict } from '@hoverbook/core/verdict';
import type { IconName, Tone } from '@hoverbook/ui';

export const APPEARANCE_BY_VERDICT: Record<Verdict, { icon: IconName; tone: Tone }> = {
  go: { icon: 'check-circle', tone: 'success' },
  caution: { icon: 'alert', tone: 'warning' },
  no_go: { icon: 'close-circle', tone: 'danger' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
};
