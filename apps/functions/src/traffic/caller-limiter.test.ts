import { CallerLimiter } from './caller-limiter';

describe('a caller that made 600 requests', () => {
  let nowMs;
  let limiter;

  beforeEach(() => {
    nowMs = 0;
    limiter = new CallerLimiter(() => nowMs);
    for (let index = 0; index < 600; index += 1) limiter.admitRequest('192.0.2.1', 'cell');
  });

  it('is refused within the minute', () => {
    nowMs = 59_999;

    expect(limiter.admitRequest('192.0.2.1', 'cell')).toBe(false);
  });

  it('is admitted after the minute', () => {
    nowMs = 60_000;

    expect(limiter.admitRequest('192.0.2.1', 'cell')).toBe(true);
  });

  it('does not affect another caller', () => {
    expect(limiter.admitRequest('192.0.2.2', 'cell')).toBe(true);
  });
});
