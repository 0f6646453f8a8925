import { fireEvent, screen } from '@testing-library/react-native';

import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { AppError } from '@/domain/errors';
import { combineQueries, requireData } from '@/hooks/query-state';

import { renderComponent } from './render-component';

const NETWORK_ERROR = new AppError('network_unavailable', 'the listener is offline');
const PERMISSION_ERROR = new AppError('permission_denied', 'the rules denied the read');

function buildQuery(state = {}) {
  return { data: undefined, error: null, refetch: jest.fn(), ...state };
}

function renderQuery(query, options?) {
  return renderComponent(
    <QueryView query={query}>{(data) => <Text>{`Data: ${JSON.stringify(data)}`}</Text>}</QueryView>,
    options,
  );
}

test('a pending query shows a skeleton', async () => {
  await renderQuery(buildQuery());

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([7, 0, null])('the data %p is rendered', async (data) => {
  await renderQuery(buildQuery({ data }));

  expect(screen.getByText(`Data: ${data}`)).toBeOnTheScreen();
});

test('a pending query with no network shows the cause instead of a skeleton', async () => {
  await renderQuery(buildQuery(), { isConnected: false });

  expect(
    screen.getByText('Could not connect. Check your internet and try again.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('loaded data stays on screen after a network error', async () => {
  await renderQuery(buildQuery({ data: 7, error: NETWORK_ERROR }), { isConnected: false });

  expect(screen.getByText('Data: 7')).toBeOnTheScreen();
});

test('any other error replaces the loaded data with its cause', async () => {
  await renderQuery(buildQuery({ data: 7, error: PERMISSION_ERROR }));

  expect(screen.getByText('Your account is not allowed to do this.')).toBeOnTheScreen();
  expect(screen.queryByText('Data: 7')).not.toBeOnTheScreen();
});

test('a required document that does not exist is reported as unavailable', async () => {
  await renderQuery(requireData(buildQuery({ data: null })));

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test('combined queries show a skeleton until each has loaded', async () => {
  await renderQuery(combineQueries({ first: buildQuery({ data: 7 }), second: buildQuery() }));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry refetches only the query that failed', async () => {
  const loadedQuery = buildQuery({ data: 7 });
  const failedQuery = buildQuery({ error: NETWORK_ERROR });
  await renderQuery(combineQueries({ loadedQuery, failedQuery }));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(failedQuery.refetch).toHaveBeenCalledTimes(1);
  expect(loadedQuery.refetch).not.toHaveBeenCalled();
});
