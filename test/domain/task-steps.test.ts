import { buildSteps, getCurrentStep } from '@/domain/task-steps';

import { NOW } from './fixtures';

describe('buildSteps', () => {
  test.each([
    ['delivery', ['go_to_pickup', 'collect_parcel', 'go_to_drop', 'hand_over', 'take_photo']],
    ['pickup_drop', ['go_to_pickup', 'collect_item', 'go_to_drop', 'hand_over', 'take_photo']],
    [
      'buy_deliver',
      ['go_to_shop', 'collect_prepaid_order', 'go_to_drop', 'hand_over', 'take_photo'],
    ],
    ['queue', ['go_to_location', 'join_queue', 'wait_for_turn', 'take_photo']],
    ['photo', ['go_to_location', 'take_photo']],
  ] as const)('returns the template of a %s task', (type, expectedTexts) => {
    expect(buildSteps(type, 'photo', []).map(({ text }) => text)).toEqual(expectedTexts);
  });

  test.each([
    ['delivery', 'drop'],
    ['queue', 'pickup'],
  ] as const)('ends a %s task with the code at the %s', (type, point) => {
    expect(buildSteps(type, 'code', []).at(-1)).toMatchObject({
      kind: 'proof',
      text: 'enter_code',
      point,
    });
  });

  test('inserts each custom step after the arrival at its point', () => {
    const steps = buildSteps('delivery', 'photo', [
      { text: 'Ring twice', point: 'drop' },
      { text: 'Ask for order 42', point: 'pickup' },
    ]);

    expect(steps.map(({ index, kind, text, isCustom }) => [index, kind, text, isCustom])).toEqual([
      [0, 'arrive', 'go_to_pickup', false],
      [1, 'action', 'Ask for order 42', true],
      [2, 'action', 'collect_parcel', false],
      [3, 'arrive', 'go_to_drop', false],
      [4, 'action', 'Ring twice', true],
      [5, 'action', 'hand_over', false],
      [6, 'proof', 'take_photo', false],
    ]);
  });
});

test.each([
  [[null, null], expect.objectContaining({ index: 0 })],
  [[NOW, null], expect.objectContaining({ index: 1 })],
  [[NOW, NOW], null],
])('getCurrentStep returns the first unfinished step when doneAt is %j', (doneTimes, expected) => {
  const steps = buildSteps('photo', 'photo', []).map((step) => ({
    ...step,
    doneAt: doneTimes[step.index] ?? null,
  }));

  expect(getCurrentStep(steps)).toEqual(expected);
});
