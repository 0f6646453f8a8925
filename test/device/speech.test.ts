import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '@/lib/device/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const LONG_TEXT = 'parcel '.repeat(1400);

function endUtterancesWith(callbackName, argument) {
  speak.mockReset().mockImplementation((_text, options) => options[callbackName](argument));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'en', 'en'],
  ['android', 'hi', 'hi'],
  ['android', 'hinglish', 'hi'],
  ['ios', 'en', 'en-IN'],
  ['ios', 'hinglish', 'hi-IN'],
])('on %s, speakText reads %s with the locale %s', async (os, language, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  endUtterancesWith('onDone');

  await speech.speakText('₹120', language);

  expect(speak).toHaveBeenCalledWith('₹120', expect.objectContaining({ language: expected }));
});

test("speakText splits a text above Android's limit between words", async () => {
  endUtterancesWith('onDone');

  await speech.speakText(LONG_TEXT, 'en');

  const utterances = speak.mock.calls.map(([utterance]) => utterance);
  expect(utterances.map((utterance) => utterance.length)).toEqual([3800, 3801, 2199]);
  expect(utterances.join('')).toBe(LONG_TEXT);
});

test('speakText skips the remaining utterances after a stop', async () => {
  endUtterancesWith('onStopped');

  await speech.speakText(LONG_TEXT, 'en');

  expect(speak).toHaveBeenCalledTimes(1);
});

test('speakText rejects when the engine fails', async () => {
  endUtterancesWith('onError', new Error('synthesis failed'));

  await expect(speech.speakText('₹120', 'hi')).rejects.toThrow('synthesis failed');
});

test('stopSpeaking stops the engine', async () => {
  await speech.stopSpeaking();

  expect(stop).toHaveBeenCalledTimes(1);
});
