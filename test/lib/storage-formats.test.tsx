/** The fixture is what installed apps have stored. A new format needs a migration, not an edit of it. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, useQuery } from '@tanstack/react-query';
import { configure, renderHook, screen, waitFor } from '@testing-library/react-native';

import { OutcomeNotice } from '@/components/home/outcome-notice';
import { UserQueryProvider } from '@/context/query';
import { type WorkerSession, WorkerSessionContext } from '@/context/worker-session';
import { addMilliseconds } from '@/domain/time';
import { useVerificationDraft } from '@/hooks/use-verification-draft';
import { createStartupListeners } from '@/lib/api/startup';
import { openOutbox } from '@/lib/outbox/store';
import { openPreferences } from '@/lib/preferences';
import { renderComponent } from '@/test/components/render-component';
import { buildTask, buildWallet, buildWorker, NOW } from '@/test/domain/fixtures';

import storedValues from './fixtures/async-storage-v1.json';
import {
  buildCodeAction,
  buildPhotoAction,
  buildSkipAction,
  buildStepAction,
} from './outbox/actions';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

function SessionProvider({ children, ...fields }) {
  const session = { worker: buildWorker(), ...fields } as WorkerSession;
  return <WorkerSessionContext value={session}>{children}</WorkerSessionContext>;
}

function WorkerProviders({ children }) {
  return (
    <UserQueryProvider uid="worker-1">
      <SessionProvider>{children}</SessionProvider>
    </UserQueryProvider>
  );
}

async function loadQueryData(useQueryState: () => { data }) {
  const { result } = renderHook(useQueryState, { wrapper: WorkerProviders });
  await waitFor(() => expect(result.current.data).toBeDefined());
  return result.current.data;
}

function loadStartupData(name) {
  const queryKey = createStartupListeners('worker-1')[name].key;
  return loadQueryData(function useStartupQuery() {
    return useQuery({ queryKey, queryFn: skipToken });
  });
}

test('version 1 of the preferences opens', async () => {
  const preferences = await openPreferences();

  expect(preferences.getState()).toEqual({
    language: 'hi',
    account: { uid: 'worker-1', role: 'worker' },
  });
});

test('version 1 of the outbox opens with each kind of action', async () => {
  const outbox = await openOutbox('worker-1');

  expect(outbox.getState()).toMatchObject({
    queue: [buildStepAction(1), buildCodeAction(), buildPhotoAction(), buildSkipAction('task-2')],
    sentActions: [{ action: buildStepAction(0), outcome: { status: 'stored' } }],
    refusal: 'task_not_active',
  });
});

test('version 1 of the verification draft opens', async () => {
  const draftStore = await loadQueryData(function useFirstDraft() {
    return useVerificationDraft(null);
  });

  expect(draftStore.getState()).toEqual({
    idType: 'pan',
    consentedAt: '2026-03-11T05:00:00.000Z',
    idFrontKey: 'front-key',
    idBackKey: null,
    selfieKey: 'selfie-key',
    pickingField: 'idBackKey',
  });
});

test('version 1 of the dismissed outcome hides that outcome and no later one', async () => {
  const outbox = await openOutbox('worker-1');
  const dismissedTask = buildTask({ status: 'completed', payPaise: 12_000, closedAt: NOW });
  const laterTask = { ...dismissedTask, payPaise: 30_000, closedAt: addMilliseconds(NOW, 1) };

  await renderComponent(
    <UserQueryProvider uid="worker-1">
      <SessionProvider outbox={outbox} latestTask={dismissedTask}>
        <OutcomeNotice />
      </SessionProvider>
      <SessionProvider outbox={outbox} latestTask={laterTask}>
        <OutcomeNotice />
      </SessionProvider>
    </UserQueryProvider>,
  );

  expect(await screen.findByText(/₹300/)).toBeOnTheScreen();
  expect(screen.queryByText(/₹120/)).not.toBeOnTheScreen();
});

test.each([
  ['worker', { name: 'Ravi Kumar', activeTaskId: 'task-1', createdAt: NOW }],
  ['wallet', { balancePaise: 25_000 }],
  ['latestTask', { id: 'task-1', status: 'accepted', acceptedAt: NOW }],
])('version 1 of the query cache restores the %s', async (name, expected) => {
  expect(await loadStartupData(name)).toMatchObject(expected);
});

test.each([
  ['worker', buildWorker()],
  ['wallet', buildWallet()],
  ['latestTask', buildTask()],
])('the %s in version 1 of the query cache has every current field', async (name, current) => {
  const restored = await loadStartupData(name);

  expect(Object.keys(restored)).toEqual(expect.arrayContaining(Object.keys(current)));
});
