// ISO 8601 timestamps relative to the current, possibly fake, time.

export function buildTimestamp(minutesFromNow = 0): string {
  return new Date(Date.now() + minutesFromNow * 60_000).toISOString();
}
