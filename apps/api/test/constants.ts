export const TEST_AGENCY_NAME = 'Atlas Sports';
export const TEST_PASSWORD = 'correct horse battery';
/** The initial time of the server and device clocks: the "today" of the acceptance checks. */
export const TEST_START_TIME = '2025-03-01T10:00:00.000Z';
