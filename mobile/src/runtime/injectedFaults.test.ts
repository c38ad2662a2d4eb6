import * as fc from 'fast-check';

import { FAULT_KINDS } from '../../test/faults/faultInjector';
import { NETWORK_STATES } from '../../test/faults/modelServer';
import { OPERATIONS } from '../../test/faults/operations';
import { runScenario } from '../../test/faults/runScenario';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 300);

function buildStep(name, parameters = {}) {
  return { operations: [{ name, ...parameters }] };
}

const LAUNCH = { isLaunch: true };
const RECORD = buildStep('recordOnPhone');
const CONTRIBUTE = buildStep('queueContribution', { archiveConsent: true });
const CONTRIBUTE_WITHOUT_CONSENT = buildStep('queueContribution', { archiveConsent: false });
const CHANGE_CONSENT = buildStep('changeConsent');
const DELETE = buildStep('deleteRecording');
const DELETE_WATCH_RECORDING = buildStep('deleteRecording', { recordingIndex: 1 });
const DISCONNECT = buildStep('setNetworkState', { networkState: 'offline' });
const LOSE_RESPONSES = buildStep('setNetworkState', { networkState: 'lossy' });
const SKIP_DELAY = buildStep('skipRetryDelay');
const RESEND = buildStep('resendAllFiles');
const RESTORE = buildStep('restoreBackup');
const WRITE_NOTE = buildStep('writeNote', { note: 'By the feeder' });

/** The fault goes into `step`. Each case runs with and without `nextStep` before the relaunch. */
const CASES = [
  { title: 'launch recovery', setupSteps: [], step: LAUNCH },
  { title: 'recording', step: RECORD, nextStep: RECORD },
  { title: 're-analysis', step: buildStep('analyseRecording') },
  { title: 'a confirmation', step: buildStep('confirmSpecies', { confirmedSpeciesId: 'blujay' }) },
  { title: 'a note', step: WRITE_NOTE, nextStep: WRITE_NOTE },
  {
    title: 'an analysis during which a note is written',
    step: {
      operations: [
        { name: 'analyseRecording' },
        { name: 'writeNote', note: 'By the feeder', startCallIndex: 1 },
      ],
    },
  },
  { title: 'a contribution', step: CONTRIBUTE, nextStep: CONTRIBUTE_WITHOUT_CONSENT },
  { title: 'an upload before a consent change', step: CONTRIBUTE, nextStep: CHANGE_CONSENT },
  { title: 'a consent change', setupSteps: [LAUNCH, DISCONNECT, CONTRIBUTE], step: CHANGE_CONSENT },
  { title: 'a timed retry', setupSteps: [LAUNCH, LOSE_RESPONSES, CONTRIBUTE], step: SKIP_DELAY },
  {
    title: 'a manual retry',
    setupSteps: [LAUNCH, LOSE_RESPONSES, CONTRIBUTE, ...Array(4).fill(SKIP_DELAY)],
    step: buildStep('retryContributions'),
  },
  {
    title: 'a deletion',
    setupSteps: [LAUNCH, DISCONNECT, CONTRIBUTE],
    step: DELETE,
    nextStep: RESTORE,
  },
  { title: 'a watch import', step: buildStep('recordOnWatch'), nextStep: RESEND },
  { title: 'a watch redelivery', step: RESEND },
  {
    title: 'a redelivery after deletion',
    setupSteps: [LAUNCH, DELETE_WATCH_RECORDING],
    step: RESEND,
  },
  {
    title: 'a restore',
    setupSteps: [LAUNCH, DELETE_WATCH_RECORDING],
    step: RESTORE,
    nextStep: RESTORE,
  },
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-05-20T12:00:00Z'), doNotFake: ['setImmediate'] });
});

it.each(CASES)('keeps the invariants after each fault at each call of $title', async (testCase) => {
  const { setupSteps = [LAUNCH], step, nextStep } = testCase;
  const { callNamesByStep } = await runScenario([...setupSteps, step]);
  const callNames = callNamesByStep[setupSteps.length];
  const faults = callNames.flatMap((callName, callIndex) =>
    FAULT_KINDS.map((kind) => ({ kind, callIndex, callName })),
  );

  const failures = [];
  for (const fault of faults) {
    for (const nextSteps of nextStep ? [[], [nextStep]] : [[]]) {
      const { violations } = await runScenario([...setupSteps, { ...step, fault }, ...nextSteps]);
      failures.push(...violations.map((violation) => `${JSON.stringify(fault)}: ${violation}`));
    }
  }
  expect(faults).not.toEqual([]);
  expect(failures).toEqual([]);
});

it('keeps the invariants in random sequences of concurrent operations and faults', async () => {
  const operation = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    startCallIndex: fc.oneof(fc.nat(4), fc.nat(40)),
    // The two intact recordings and the newest two, so that operations often share a target.
    recordingIndex: fc.integer({ min: -2, max: 1 }),
    note: fc.string({ maxLength: 4 }),
    confirmedSpeciesId: fc.constantFrom('blujay', 'amerob', undefined),
    archiveConsent: fc.boolean(),
    networkState: fc.constantFrom(...NETWORK_STATES),
  });
  const fault = fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    callIndex: fc.oneof(fc.nat(6), fc.nat(50)),
  });
  const step = fc.record({
    isLaunch: fc.constantFrom(false, false, false, true),
    operations: fc.uniqueArray(operation, { maxLength: 4, selector: ({ name }) => name }),
    fault: fc.option(fault, { nil: undefined, freq: 3 }),
    schedule: fc.array(fc.nat(3), { minLength: 1, maxLength: 7 }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 20, size: 'max' }),
    async (steps) => {
      expect((await runScenario(steps)).violations).toEqual([]);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
});
