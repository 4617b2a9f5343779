import type { Viewer } from '../../../../core/baby/viewers/ViewerSession';
import { groupViewers } from './groupViewers';

function createViewer(parentName: string, overrides: Partial<Viewer> = {}): Viewer {
  return {
    sessionId: parentName,
    parentId: parentName,
    parentName,
    status: 'live',
    isWatching: true,
    isTalking: false,
    ...overrides,
  };
}

test('returns an empty watching group without viewers', () => {
  expect(groupViewers([])).toEqual([{ activity: 'watching', names: [] }]);
});

test('separates watching from listening viewers', () => {
  const viewers = [
    createViewer('Kitchen', { isWatching: false }),
    createViewer('Bedroom'),
    createViewer('Office'),
  ];

  expect(groupViewers(viewers)).toEqual([
    { activity: 'watching', names: ['Bedroom', 'Office'] },
    { activity: 'listening', names: ['Kitchen'] },
  ]);
});

test('omits the empty watching group while a viewer listens', () => {
  const viewers = [createViewer('Kitchen', { isWatching: false })];

  expect(groupViewers(viewers)).toEqual([{ activity: 'listening', names: ['Kitchen'] }]);
});

test.each(['connecting', 'reconnecting'] as const)(
  'names a %s viewer outside the watching group',
  (status) => {
    expect(groupViewers([createViewer('Bedroom', { status })])).toEqual([
      { activity: 'watching', names: [] },
      { activity: status, names: ['Bedroom'] },
    ]);
  },
);
