import { MINUTE_MS } from '@hoverbook/core/time';
import { Button, Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../../components/DateTimeField';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useNow } from '../../../platform/useNow';
import { importStrings } from '../import-screen.strings';
import type { PlanEditorProps } from './plan-editor';

/** Renders nothing for a file whose clock is known to be UTC. */
export function StartConfirmation({ plan, onChoose }: PlanEditorProps): ReactNode {
  const t = useStrings(importStrings);
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const { candidate, log, startMs, pendingInput } = plan;
  const { clockZone, timeZone } = candidate;
  if (clockZone === 'utc') return null;

  function changeStart(pickedMs: number): void {
    // The picker has no seconds. The file's seconds hold in every time zone.
    const secondsMs = (candidate.startMs ?? 0) % MINUTE_MS;
    onChoose({ startMs: pickedMs - (pickedMs % MINUTE_MS) + secondsMs });
  }

  const isPending = pendingInput === 'start';
  return (
    <>
      {isPending && <Callout icon="clock-alert-outline" message={t(`startHint.${clockZone}`)} />}
      <DateTimeField
        label={t('start')}
        mode="datetime"
        value={startMs}
        onChange={changeStart}
        timeZone={timeZone}
        maxMs={nowMs}
        hint={t('startZone', { offset: formatter.formatUtcOffset(log.startAt, timeZone) })}
      />
      {isPending && (
        <Button
          label={t('confirmStart')}
          icon="check"
          variant="tint"
          isDisabled={startMs === null}
          onPress={() => onChoose({ isStartConfirmed: true })}
        />
      )}
    </>
  );
}
