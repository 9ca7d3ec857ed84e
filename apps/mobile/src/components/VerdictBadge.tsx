import type { Verdict } from '@hoverbook/core/verdict';
import { Badge } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n/useLocale';
import { APPEARANCE_BY_VERDICT } from './verdict-appearance';
import { verdictStrings } from './verdict.strings';

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactNode {
  const t = useStrings(verdictStrings);
  return <Badge label={t(verdict)} {...APPEARANCE_BY_VERDICT[verdict]} />;
}
