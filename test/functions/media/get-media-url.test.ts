import {
  createDraftWorker,
  createJpeg,
  createReviewer,
  getRefusalCode,
  setUpBackend,
  type TestUser,
} from '@/test/support';

setUpBackend();

const base64 = createJpeg().toString('base64');
const url = `data:image/jpeg;base64,${base64}`;
let owner: TestUser;
let key: string;

beforeEach(async () => {
  owner = await createDraftWorker();
  ({ key } = await owner.api.uploadMedia({ base64 }));
});

test('the owner reads an image', async () => {
  expect(await owner.api.getMediaUrl({ key })).toEqual({ url });
});

test("a reviewer reads a worker's image", async () => {
  const reviewer = await createReviewer();

  expect(await reviewer.api.getMediaUrl({ key })).toEqual({ url });
});

test("a worker cannot read another worker's image", async () => {
  const otherWorker = await createDraftWorker();

  expect(await getRefusalCode(otherWorker.api.getMediaUrl({ key }))).toBe('permission_denied');
});

test('a key with no image is not found', async () => {
  expect(await getRefusalCode(owner.api.getMediaUrl({ key: `${owner.id}_0` }))).toBe('not_found');
});

test('a key with a slash is an invalid request', async () => {
  expect(await getRefusalCode(owner.api.getMediaUrl({ key: `${key}/0` }))).toBe('invalid_request');
});
