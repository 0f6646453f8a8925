import type { Functions } from 'firebase/functions';

import { createTransport } from '@/lib/outbox/transport';

import {
  ACTED_AT,
  buildCodeAction,
  buildPhotoAction,
  buildSkipAction,
  buildStepAction,
} from './actions';

const mockCallables = {
  completeStep: jest.fn(),
  skipTask: jest.fn(),
  submitProof: jest.fn(),
  uploadMedia: jest.fn(),
};
const files = { readFile: jest.fn(), writeFile: jest.fn(), deleteFile: jest.fn() };

jest.mock('@/lib/api/callables', () => ({
  callFunction: (_, name, request) => mockCallables[name](request),
}));

beforeEach(() => {
  jest.resetAllMocks();
  files.readFile.mockResolvedValue('anBlZw==');
  mockCallables.uploadMedia.mockResolvedValue({ key: 'photo-key' });
});

function createTestTransport() {
  return createTransport({} as Functions, files);
}

test('a step is sent with the time at which it was done', async () => {
  await createTestTransport().sendAction(buildStepAction(2));

  expect(mockCallables.completeStep).toHaveBeenCalledWith({
    taskId: 'task-1',
    stepIndex: 2,
    doneAt: ACTED_AT,
  });
});

test('a skip is sent with its reason and its original time', async () => {
  await createTestTransport().sendAction(buildSkipAction());

  expect(mockCallables.skipTask).toHaveBeenCalledWith({
    taskId: 'task-1',
    reason: 'unsafe',
    at: ACTED_AT,
  });
});

test('a code resolves to the result of submitProof', async () => {
  mockCallables.submitProof.mockResolvedValue({ status: 'wrong_code', remainingAttemptCount: 2 });

  const outcome = await createTestTransport().sendAction(buildCodeAction());

  expect(outcome).toEqual({ status: 'wrong_code', remainingAttemptCount: 2 });
});

test('a photo is uploaded, then submitted with the action ID as requestId', async () => {
  await createTestTransport().sendAction(buildPhotoAction());

  expect(mockCallables.uploadMedia).toHaveBeenCalledWith({ base64: 'anBlZw==' });
  expect(mockCallables.submitProof).toHaveBeenCalledWith({
    requestId: 'photo',
    taskId: 'task-1',
    evidence: { kind: 'photo', photoKey: 'photo-key', unfinishedReason: 'shop_closed' },
    position: { lat: 28.65, lng: 77.21, isMocked: false },
    capturedAt: ACTED_AT,
  });
});

test('a retry of submitProof does not upload the photo again', async () => {
  const transport = createTestTransport();
  mockCallables.submitProof.mockRejectedValueOnce(new Error('the response was lost'));
  await transport.sendAction(buildPhotoAction()).catch(() => null);

  await transport.sendAction(buildPhotoAction());

  expect(mockCallables.uploadMedia).toHaveBeenCalledTimes(1);
  expect(mockCallables.submitProof).toHaveBeenCalledTimes(2);
});

test('a photo whose file does not exist is rejected with photo_missing', async () => {
  files.readFile.mockResolvedValue(null);

  const outcome = createTestTransport().sendAction(buildPhotoAction());

  await expect(outcome).rejects.toMatchObject({ code: 'photo_missing' });
});

test('releaseAction deletes the file of a photo', async () => {
  await createTestTransport().releaseAction(buildPhotoAction());

  expect(files.deleteFile).toHaveBeenCalledWith('proof-photo.jpg');
});
