import fc from 'fast-check';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const FAULT_PATTERN_LENGTH = 50;

const ACTION_WEIGHTS = {
  createNote: 8,
  updateNote: 12,
  deleteNote: 2,
  retryRejectedEdit: 2,
  editTodo: 4,
  editClient: 3,
  syncAndReplay: 8,
  setConnectivity: 4,
  setStorageFull: 1,
  restartProcess: 1,
  scheduleTermination: 5,
  corruptCache: 1,
  signOutAndIn: 1,
};
const FAULT_WEIGHTS = { none: 6, drop_request: 1, drop_response: 2 };

function createWeightedArbitrary(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );
}

function createArrayArbitrary(itemArbitrary, length) {
  return fc.array(itemArbitrary, { minLength: length, maxLength: length });
}

const sequenceArbitrary = fc.record({
  steps: createArrayArbitrary(
    fc.record({
      actionName: createWeightedArbitrary(ACTION_WEIGHTS),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      choice: fc.nat(),
    }),
    STEP_COUNT,
  ),
  /** Per device, the faults of consecutive requests. The pattern repeats. */
  faultPatterns: createArrayArbitrary(
    createArrayArbitrary(createWeightedArbitrary(FAULT_WEIGHTS), FAULT_PATTERN_LENGTH),
    DEVICE_COUNT,
  ),
});

/** `seed` determines the steps and faults. The order in which responses arrive still varies. */
export function generateSequence(seed) {
  return fc.sample(sequenceArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}
