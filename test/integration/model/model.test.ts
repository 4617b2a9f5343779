import fc from 'fast-check';
import { advanceTime } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import { ACTIONS, endFaults } from './actions';
import { createPairings, PAIRING_COUNT } from './createPairings';
import { PairingChecker } from './PairingChecker';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 10);
const TIMEOUT_PER_RUN_MS = 20_000;
const CHECK_INTERVAL_MS = 200;
/** Covers a handshake that times out, and two retries at the longest backoff. */
const RECOVERY_MS = 45_000;

const testbed = setUpTestbed();

const stepArbitrary = fc.record({
  // Without frequent recovery, faults add up and a run spends its steps offline.
  actionName: fc.oneof(
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 6 },
    fc.constant('endFaults'),
  ),
  // Faults interact only when they meet on one pairing, so the first gets most of them.
  pairingIndex: fc.oneof(fc.constant(0), fc.nat(PAIRING_COUNT - 1)),
  isOn: fc.boolean(),
  durationMs: fc.oneof(fc.nat(2_000), fc.nat(12_000)),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function expectInvariantsFor(
  durationMs: number,
  checkers: PairingChecker[],
  hasPremiumExisted: boolean,
) {
  for (let remainingMs = durationMs; remainingMs >= 0; remainingMs -= CHECK_INTERVAL_MS) {
    await advanceTime(Math.min(remainingMs, CHECK_INTERVAL_MS));
    const violations: unknown[] = checkers.flatMap((checker) => checker.listViolations());
    const senders = checkers
      .filter((checker) => checker.getReception().isAudioFlowing)
      .map(({ pairing }) => pairing.babyDevice);
    // No viewer is evicted when Premium ends, so a camera may keep a second viewer after that.
    if (!hasPremiumExisted && new Set(senders).size < senders.length)
      violations.push('a free camera has 2 viewers');
    expect(violations).toEqual([]);
  }
}

function expectRecovery(checkers: PairingChecker[]) {
  for (const checker of checkers) {
    const { parentDevice, babyDevice, cameraId } = checker.pairing;
    const status = parentDevice.parent.monitoring.findMonitor(cameraId)?.state.link.status;
    const isShared = checkers.some((other) => other !== checker && other.pairing.babyDevice === babyDevice);
    if (status === undefined || (isShared && status === 'premiumRequired')) continue;
    expect({ status, ...checker.getReception() }).toMatchObject({ status: 'live', isAudioPlaying: true });
  }
}

async function runSteps(operatingSystem: 'ios' | 'android', steps: Step[]) {
  const pairings = await createPairings(testbed, operatingSystem);
  const checkers = pairings.map((pairing) => new PairingChecker(pairing));
  let hasPremiumExisted = false;
  await expectInvariantsFor(1_000, checkers, hasPremiumExisted);

  for (const { actionName, pairingIndex, isOn, durationMs } of steps) {
    const [action, checker] = [ACTIONS[actionName], checkers[pairingIndex]];
    if (!action || !checker)
      throw new Error(`unknown actionName ${actionName} or pairingIndex ${pairingIndex}`);
    if (actionName === 'silenceAlarm') checker.recordSilenceRequest();
    hasPremiumExisted ||= actionName === 'setPremium' && isOn;
    await action(checker.pairing, isOn);
    await expectInvariantsFor(durationMs, checkers, hasPremiumExisted);
  }

  for (const pairing of pairings) endFaults(pairing);
  await expectInvariantsFor(RECOVERY_MS, checkers, hasPremiumExisted);
  expectRecovery(checkers);
}

test(
  'random faults and user actions never leave a parent in unexplained silence',
  async () => {
    const steps = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(fc.constantFrom('android', 'ios'), fc.noBias(steps), runSteps);

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      includeErrorInReport: true,
      // Shrinking takes minutes, so it runs only for a seed that was asked for.
      endOnFailure: process.env.MODEL_SEED === undefined,
      plugins: [fc.afterEach(() => testbed.reset())],
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
