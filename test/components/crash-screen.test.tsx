import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { ErrorBoundary } from '@/app/_layout';
import { Text } from '@/components/ui/text';
import { openPreferences } from '@/lib/preferences';
import { hi } from '@/locales/hi';

const getGreeting = jest.fn();

function GreetingScreen() {
  return <Text>{getGreeting()}</Text>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  getGreeting.mockImplementation(() => {
    throw new Error('getGreeting failed');
  });
  await AsyncStorage.clear();
});

async function renderCrashingRoute() {
  renderRouter({ _layout: { default: () => <Slot />, ErrorBoundary }, index: GreetingScreen });
  await act(() => jest.runOnlyPendingTimersAsync());
}

test('a screen that throws is replaced by an explanation without the exception', async () => {
  await renderCrashingRoute();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/getGreeting/)).not.toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
  await renderCrashingRoute();
  getGreeting.mockReturnValue('Hello');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('the explanation is in the chosen language', async () => {
  await (await openPreferences()).updateState({ language: 'hi' });

  await renderCrashingRoute();

  expect(screen.getByRole('heading', { name: hi.common.crashTitle })).toBeOnTheScreen();
});

test('unreadable preferences leave the explanation in the language of the phone', async () => {
  await AsyncStorage.setItem('preferences', '{"state":');

  await renderCrashingRoute();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});
