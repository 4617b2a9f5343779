import fc from 'fast-check';
import { SENSITIVITIES, type Sensitivity } from '../../models/sensitivity';
import { SoundDetector } from './SoundDetector';

const LEVELS_PER_SECOND = 4;
const ROOM_DB = -55;
const DIGITAL_SILENCE_DB = -120;

function repeatLevels(patternDb: number[], durationSeconds: number) {
  const levelCount = durationSeconds * LEVELS_PER_SECOND;
  return Array.from({ length: Math.ceil(levelCount / patternDb.length) }, () => patternDb)
    .flat()
    .slice(0, levelCount);
}

function addGain(levelsDb: number[], gainDb: number) {
  return levelsDb.map((levelDb) => levelDb + gainDb);
}

function createSteadyNoise(durationSeconds: number, aboveRoomDb = 0) {
  return repeatLevels(addGain([0, 0.8, -0.5, 0.3, -0.9, 0.6, -0.2], ROOM_DB + aboveRoomDb), durationSeconds);
}

function createWaves(durationSeconds: number, aboveRoomDb = 0) {
  const patternDb = Array.from({ length: 32 }, (_, index) => 12 * Math.sin((Math.PI * index) / 32) ** 2);
  return repeatLevels(addGain(patternDb, ROOM_DB + aboveRoomDb), durationSeconds);
}

function createCry(durationSeconds: number, peakAboveRoomDb = 25) {
  const patternDb = [0.8, 1, 1, 0.9, 0.8, 0.7, 0.3, 0].map(
    (fraction) => ROOM_DB + fraction * peakAboveRoomDb,
  );
  return repeatLevels(patternDb, durationSeconds);
}

const QUIET_ROOM = createSteadyNoise(40);
const SNEEZE = addGain([12, 25, 23, 16, 6, 0, 0, 0], ROOM_DB);

/** Returns the readings for `levelsDb` from a detector that received `historyDb` first. */
function getReadings(historyDb: number[], levelsDb: number[], sensitivity: Sensitivity = 'normal') {
  const detector = new SoundDetector();
  return [...historyDb, ...levelsDb]
    .map((levelDb) => detector.addLevel(levelDb, sensitivity))
    .slice(historyDb.length);
}

/** Returns the sequence of states, without consecutive duplicates. */
function getStates(...parameters: Parameters<typeof getReadings>) {
  return getReadings(...parameters)
    .map(({ isSound }) => (isSound ? 'sound' : 'quiet'))
    .filter((state, index, states) => state !== states[index - 1]);
}

describe.each(SENSITIVITIES)('at %s sensitivity', (sensitivity) => {
  test.each([
    ['a loud fan', createSteadyNoise(300, 30)],
    ['waves', createWaves(300)],
    ['a clock', repeatLevels(addGain([12, 3, 0, 0], ROOM_DB), 300)],
    ['digital silence', repeatLevels([DIGITAL_SILENCE_DB], 300)],
    ['rounding noise near silence', repeatLevels([DIGITAL_SILENCE_DB, -90, -84, -96], 300)],
  ])('reads %s as quiet', (_name, levelsDb) => {
    expect(getStates([], levelsDb, sensitivity)).toEqual(['quiet']);
  });

  test('never reads a 10-minute cry as quiet', () => {
    expect(getStates([...QUIET_ROOM, ...createCry(4)], createCry(600), sensitivity)).toEqual(['sound']);
  });

  test('never reads a soft 10-minute cry as quiet', () => {
    expect(getStates([...QUIET_ROOM, ...createCry(4, 13)], createCry(600, 13), sensitivity)).toEqual([
      'sound',
    ]);
  });

  test('never reads a 10-minute cry that began before the first level as quiet', () => {
    expect(getStates(createCry(6), createCry(600), sensitivity)).toEqual(['sound']);
  });

  test.each([
    ['a faint fan', createSteadyNoise(48, 3.5)],
    ['a white-noise machine', createSteadyNoise(48, 30)],
    ['a wave machine', createWaves(48, 10)],
  ])('returns to quiet within 48 s after %s starts', (_name, levelsDb) => {
    expect(getStates([...QUIET_ROOM, ...levelsDb], levelsDb, sensitivity)).toEqual(['quiet']);
  });
});

test('reports a cry after 1.5 s', () => {
  expect(getReadings(QUIET_ROOM, createCry(1.5)).at(-1)?.isSound).toBe(true);
});

test('holds sound for 10 s from the last level above the threshold', () => {
  const readings = getReadings([...QUIET_ROOM, ...createCry(4)], [ROOM_DB + 25, ...createSteadyNoise(30)]);

  expect(readings.filter(({ isSound }) => isSound)).toHaveLength(10 * LEVELS_PER_SECOND);
});

test('reports a soft cry that resumes after a 15 s pause', () => {
  const historyDb = [...QUIET_ROOM, ...createCry(60, 10), ...createSteadyNoise(15)];

  expect(getStates(historyDb, createCry(60, 10))).toEqual(['quiet', 'sound']);
});

test('reports a soft cry over a fan that it has adapted to', () => {
  const historyDb = [...QUIET_ROOM, ...createSteadyNoise(60, 20)];

  expect(getStates(historyDb, addGain(createCry(60, 10), 20))).toEqual(['quiet', 'sound']);
});

test('stays quiet when a fan stops', () => {
  expect(getStates(createSteadyNoise(60, 30), QUIET_ROOM)).toEqual(['quiet']);
});

test('reports a cry immediately after a louder fan stops', () => {
  expect(getStates(createSteadyNoise(60, 30), createCry(10))).toEqual(['quiet', 'sound']);
});

test('reports a cry after digital silence', () => {
  expect(getStates(repeatLevels([DIGITAL_SILENCE_DB], 5), createCry(10, 10))).toEqual(['quiet', 'sound']);
});

test.each([
  ['at the start', []],
  ['later', QUIET_ROOM],
])('ignores a 2 s microphone dropout %s', (_name, historyDb) => {
  expect(getStates(historyDb, [...repeatLevels([DIGITAL_SILENCE_DB], 2), ...QUIET_ROOM])).toEqual(['quiet']);
});

test('ignores one sneeze at normal sensitivity', () => {
  expect(getStates(QUIET_ROOM, SNEEZE, 'normal')).toEqual(['quiet']);
});

test('reports one sneeze at high sensitivity', () => {
  expect(getStates(QUIET_ROOM, SNEEZE, 'high')).toEqual(['quiet', 'sound']);
});

test('ignores a faint sound at low sensitivity', () => {
  expect(getStates(QUIET_ROOM, createCry(20, 7), 'low')).toEqual(['quiet']);
});

test('applies a changed sensitivity to the next level', () => {
  const detector = new SoundDetector();
  for (const levelDb of [...QUIET_ROOM, ...createCry(60, 7)]) detector.addLevel(levelDb, 'low');

  expect(detector.addLevel(ROOM_DB, 'normal').isSound).toBe(true);
});

test.each([
  ['normal', 'low'],
  ['high', 'normal'],
] as const)('%s sensitivity reports every sound that %s reports', (higher, lower) => {
  const segment = fc
    .tuple(
      fc.constantFrom(createSteadyNoise, createWaves, createCry),
      fc.integer({ min: 1, max: 20 }),
      fc.nat(30),
    )
    .map(([createLevels, durationSeconds, aboveRoomDb]) => createLevels(durationSeconds, aboveRoomDb));

  fc.assert(
    fc.property(fc.array(segment), (segments) => {
      const higherReadings = getReadings(QUIET_ROOM, segments.flat(), higher);
      const lowerReadings = getReadings(QUIET_ROOM, segments.flat(), lower);
      return lowerReadings.every(({ isSound }, index) => !isSound || higherReadings[index]?.isSound);
    }),
  );
});

test('shows a single loud level on the meter without reporting sound', () => {
  expect(getReadings(repeatLevels([ROOM_DB], 30), [ROOM_DB + 20, ROOM_DB + 1])).toEqual([
    { isSound: false, isAboveThreshold: true, levelAboveFloorDb: 20 },
    { isSound: false, isAboveThreshold: false, levelAboveFloorDb: 1 },
  ]);
});

test('clamps levelAboveFloorDb to 0 during a dropout', () => {
  expect(getReadings(QUIET_ROOM, [DIGITAL_SILENCE_DB])).toMatchObject([{ levelAboveFloorDb: 0 }]);
});
