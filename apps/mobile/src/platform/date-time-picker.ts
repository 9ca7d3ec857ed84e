/**
 * The system picker in a modal, open for as long as it is mounted. Values are wall-clock
 * timestamps (`toWallClockMs`), so the device's time zone has no effect on them.
 */
export interface DateTimePickerProps {
  /** `date` keeps the time of day of `wallClockMs`, and `time` keeps its date. */
  mode: 'date' | 'time';
  title: string;
  wallClockMs: number;
  /** The limits apply in `date` mode only. */
  minWallClockMs?: number;
  maxWallClockMs?: number;
  onConfirm: (wallClockMs: number) => void;
  onCancel: () => void;
}
