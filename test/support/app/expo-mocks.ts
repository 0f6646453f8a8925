/** The Expo modules that the app imports directly, and whose jest-expo mocks return nothing. */

jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    getRandomValues,
    randomUUID,
  };
});

jest.mock('expo-localization', () => {
  const { device } = jest.requireActual('./device');
  return { getLocales: () => [device.locale] };
});

jest.mock('expo-clipboard', () => {
  const { device } = jest.requireActual('./device');
  return {
    async setStringAsync(text) {
      device.clipboardText = text;
      return true;
    },
  };
});

jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  const { device } = jest.requireActual('./device');
  return {
    useKeepAwake() {
      useEffect(() => {
        device.wakeLockCount += 1;
        return () => void (device.wakeLockCount -= 1);
      }, []);
    },
  };
});
