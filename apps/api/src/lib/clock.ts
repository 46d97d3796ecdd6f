export interface Clock {
  /** Returns the current time as an ISO 8601 UTC string. */
  getTimestamp(): string;
}

export const systemClock: Clock = { getTimestamp: () => new Date().toISOString() };

export function addMilliseconds(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}
