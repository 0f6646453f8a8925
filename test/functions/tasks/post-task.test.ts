import {
  buildTaskDraft,
  createReviewer,
  getPointAtKm,
  getRefusalCode,
  getSmsMessages,
  hashProofCode,
  readById,
  readCollection,
  setGatewayFailure,
  setUpBackend,
} from '@/test/support';

setUpBackend();

const CODE_FIELDS = { proofType: 'code', proofCode: '012345', recipientPhone: '+91 98765 43210' };

function buildRequest(fields = {}) {
  return { ...buildTaskDraft(), requestId: 'request-1', proofCode: null, ...fields };
}

function buildCustomSteps(stepCount, text = 'Check the seal') {
  return Array.from({ length: stepCount }, () => ({ text, point: 'pickup' }));
}

test('postTask stores an open task that records its poster', async () => {
  const reviewer = await createReviewer();

  const { taskId } = await reviewer.api.postTask(buildRequest({ type: 'buy_deliver' }));

  expect(await readById('tasks', taskId)).toMatchObject({
    id: taskId,
    status: 'open',
    type: 'buy_deliver',
    requiredSkill: 'buy_deliver',
    payPaise: 15_000,
    estMinutes: 30,
    assignedWorkerId: null,
    createdBy: reviewer.id,
  });
});

test('postTask computes the expiry from the server time', async () => {
  const reviewer = await createReviewer();

  const { taskId } = await reviewer.api.postTask(buildRequest({ expiresInMinutes: 90 }));

  const { createdAt, expiresAt } = await readById('tasks', taskId);
  expect(expiresAt.getTime() - createdAt.getTime()).toBe(5_400_000);
});

test('postTask merges a custom step into the template, whose last step is the proof', async () => {
  const reviewer = await createReviewer();
  const customSteps = buildCustomSteps(1, ' ऑर्डर #42 ');

  const { taskId } = await reviewer.api.postTask(buildRequest({ customSteps }));

  expect((await readById('tasks', taskId)).steps).toMatchObject([
    { index: 0, kind: 'arrive', text: 'go_to_pickup' },
    { index: 1, kind: 'action', text: 'ऑर्डर #42' },
    { index: 2, kind: 'action', text: 'collect_parcel' },
    { index: 3, kind: 'arrive', text: 'go_to_drop' },
    { index: 4, kind: 'action', text: 'hand_over' },
    { index: 5, kind: 'proof', text: 'take_photo' },
  ]);
});

test('postTask stores the hash of the proof code outside the task', async () => {
  const reviewer = await createReviewer();

  const { taskId } = await reviewer.api.postTask(buildRequest(CODE_FIELDS));

  const proofCodeHash = hashProofCode(taskId, '012345');
  expect(await readById('taskSecrets', taskId)).toMatchObject({ proofCodeHash });
  expect(JSON.stringify(await readById('tasks', taskId))).not.toMatch(
    new RegExp(`"012345"|${proofCodeHash}`),
  );
});

test('postTask texts the proof code to the recipient', async () => {
  const reviewer = await createReviewer();

  const { smsStatus } = await reviewer.api.postTask(buildRequest(CODE_FIELDS));

  expect(smsStatus).toBe('sent');
  expect(await getSmsMessages()).toMatchObject([
    { phone: '9876543210', template: 'proofCode', code: '012345' },
  ]);
});

test.each([
  ['a code task with no recipient', { ...CODE_FIELDS, recipientPhone: null }],
  ['a photo task with a recipient', { recipientPhone: '9876543210' }],
])('postTask sends no SMS for %s', async (_description, fields) => {
  const reviewer = await createReviewer();

  const { smsStatus } = await reviewer.api.postTask(buildRequest(fields));

  expect(smsStatus).toBe('not_required');
  expect(await getSmsMessages()).toEqual([]);
});

test('postTask reports a failed SMS and keeps the task open', async () => {
  const reviewer = await createReviewer();
  await setGatewayFailure('sms.send');

  const { taskId, smsStatus } = await reviewer.api.postTask(buildRequest(CODE_FIELDS));

  expect(smsStatus).toBe('failed');
  expect(await readById('tasks', taskId)).toMatchObject({ status: 'open' });
});

test('a repeated postTask returns the first result with no second task or SMS', async () => {
  const reviewer = await createReviewer();
  const { taskId } = await reviewer.api.postTask(buildRequest(CODE_FIELDS));

  const response = await reviewer.api.postTask(buildRequest(CODE_FIELDS));

  expect(response).toEqual({ taskId, smsStatus: 'sent' });
  expect(await readCollection('tasks')).toHaveLength(1);
  expect(await getSmsMessages()).toHaveLength(1);
});

test('postTask returns the first result when a requestId is reused with another draft', async () => {
  const reviewer = await createReviewer();
  const { taskId } = await reviewer.api.postTask(buildRequest());

  const response = await reviewer.api.postTask(buildRequest(CODE_FIELDS));

  expect(response).toEqual({ taskId, smsStatus: 'not_required' });
  expect(await readCollection('tasks')).toMatchObject([{ proofType: 'photo' }]);
});

test('two reviewers who use the same requestId post two tasks', async () => {
  const firstReviewer = await createReviewer();
  const secondReviewer = await createReviewer();
  await firstReviewer.api.postTask(buildRequest());

  await secondReviewer.api.postTask(buildRequest());

  expect(await readCollection('tasks')).toHaveLength(2);
});

test.each([
  ['a pay of ₹10', { payPaise: 1_000 }],
  ['a pay of ₹10,000', { payPaise: 1_000_000 }],
  ['20 steps', { customSteps: buildCustomSteps(15) }],
  ['a step of 500 characters', { customSteps: buildCustomSteps(1, 'क'.repeat(500)) }],
  ['a queue task with no drop', { type: 'queue', drop: null }],
])('postTask accepts %s', async (_description, fields) => {
  const reviewer = await createReviewer();

  await reviewer.api.postTask(buildRequest(fields));

  expect(await readCollection('tasks')).toHaveLength(1);
});

test.each([
  ['a pay below ₹10', 'pay_out_of_range', { payPaise: 999 }],
  ['a pay above ₹10,000', 'pay_out_of_range', { payPaise: 1_000_001 }],
  ['fractional paise', 'invalid_request', { payPaise: 15_000.5 }],
  ['an estimate of 0 minutes', 'invalid_request', { estMinutes: 0 }],
  ['an expiry in the past', 'invalid_request', { expiresInMinutes: -5 }],
  ['an unknown city', 'invalid_request', { city: 'chennai' }],
  [
    'swapped coordinates',
    'point_outside_city',
    { pickup: { lat: 77.2167, lng: 28.6315, label: 'CP' } },
  ],
  [
    'a drop outside the city',
    'point_outside_city',
    { drop: { ...getPointAtKm(90), label: 'Panipat' } },
  ],
  ['a blank address', 'field_required', { pickup: { ...getPointAtKm(1), label: ' ' } }],
  ['a delivery with no drop', 'invalid_request', { drop: null }],
  ['21 steps', 'too_many_steps', { customSteps: buildCustomSteps(16) }],
  [
    'a step of 501 characters',
    'text_too_long',
    { customSteps: buildCustomSteps(1, 'a'.repeat(501)) },
  ],
  ['a code task with no code', 'invalid_request', { proofType: 'code' }],
  ['a 5-digit code', 'code_format', { ...CODE_FIELDS, proofCode: '12345' }],
  ['an invalid recipient number', 'phone_prefix', { recipientPhone: '5876543210' }],
])('postTask refuses %s with %s', async (_description, expectedCode, fields) => {
  const reviewer = await createReviewer();

  const errorCode = await getRefusalCode(reviewer.api.postTask(buildRequest(fields)));

  expect(errorCode).toBe(expectedCode);
  expect(await readCollection('tasks')).toEqual([]);
});
