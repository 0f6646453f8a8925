import { createOpenTask, getDraftError, type TaskDraft } from '@/domain/task-draft';

import { buildDraft, getPointNorth, NOW } from './fixtures';

function buildCustomSteps(stepCount: number) {
  return Array(stepCount).fill({ text: 'Check the seal', point: 'pickup' });
}

test.each<[string, Partial<TaskDraft>, string | null]>([
  ['a delivery', {}, null],
  ['a queue task with no drop', { type: 'queue', drop: null }, null],
  ['a delivery with no drop', { drop: null }, 'invalid_request'],
  ['a photo task with a drop', { type: 'photo' }, 'invalid_request'],
  [
    'a step at a missing drop',
    { type: 'queue', drop: null, customSteps: [{ text: 'Ring', point: 'drop' }] },
    'invalid_request',
  ],
  [
    'swapped pickup coordinates',
    { pickup: { lat: 77.2167, lng: 28.6315, label: 'Shop' } },
    'point_outside_city',
  ],
  ['a drop outside the city', { drop: getPointNorth(60) }, 'point_outside_city'],
  ['points in another city', { city: 'mumbai' }, 'point_outside_city'],
  ['20 steps with the template', { customSteps: buildCustomSteps(15) }, null],
  ['21 steps with the template', { customSteps: buildCustomSteps(16) }, 'too_many_steps'],
  ['pay below ₹10', { payPaise: 999 }, 'pay_out_of_range'],
])('getDraftError checks %s', (_, overrides, expected) => {
  expect(getDraftError(buildDraft(overrides))).toBe(expected);
});

describe('createOpenTask', () => {
  const origin = { id: 'task-1', createdBy: 'reviewer-1', createdAt: NOW };

  test('returns an unassigned task whose required skill is its type', () => {
    expect(createOpenTask(buildDraft({ type: 'buy_deliver' }), origin)).toMatchObject({
      ...origin,
      status: 'open',
      assignedWorkerId: null,
      requiredSkill: 'buy_deliver',
      recipientPhone: '9123456780',
    });
  });

  test('counts the expiry from createdAt', () => {
    const task = createOpenTask(buildDraft({ expiresInMinutes: 90 }), origin);

    expect(task.expiresAt).toEqual(new Date('2026-03-11T11:30:00+05:30'));
  });
});
