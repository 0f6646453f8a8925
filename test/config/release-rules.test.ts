import {
  checkAndroidExportSize,
  checkAndroidManifest,
  checkInfoPlist,
  checkModulePaths,
} from '@/scripts/release/rules';

const MICROPHONE = { 'android:name': 'android.permission.RECORD_AUDIO' };
const MICROPHONE_VIOLATION =
  'AndroidManifest.xml has the unexpected android.permission.RECORD_AUDIO';

function createManifest(permissions, applicationAttributes = {}) {
  return {
    manifest: {
      'uses-permission': permissions.map(($) => ({ $ })),
      application: [{ $: applicationAttributes }],
    },
  };
}

test.each(['/dev/fakes/location.ts', '../test/fakes/payout-gateway.ts', '/bench/run.mts'])(
  'a bundle must not contain %s',
  (modulePath) => {
    const violations = checkModulePaths('android', ['/index.tsx', modulePath], '/index.tsx');

    expect(violations).toEqual([`the android bundle contains ${modulePath}`]);
  },
);

test.each(['/lib/device/index.ts', '/node_modules/library/dev/index.js'])(
  'a bundle may contain %s',
  (modulePath) => {
    expect(checkModulePaths('android', ['/index.tsx', modulePath], '/index.tsx')).toEqual([]);
  },
);

test('a module list in an unknown path format is a violation', () => {
  const violations = checkModulePaths('ios', ['/repository/index.tsx'], '/index.tsx');

  expect(violations).toEqual(['the ios bundle lacks /index.tsx']);
});

test.each([
  [10_500_000, []],
  [10_500_001, ['the Android export has 10500001 bytes, expected at most 10500000']],
])('an Android export of %i bytes has the violations %j', (byteCount, expected) => {
  expect(checkAndroidExportSize(byteCount)).toEqual(expected);
});

test("an unused permission in a library's manifest is a violation", () => {
  const violations = checkAndroidManifest(createManifest([]), [createManifest([MICROPHONE])]);

  expect(violations).toContain(MICROPHONE_VIOLATION);
});

test("a library's permission that the app removes is no violation", () => {
  const appManifest = createManifest([{ ...MICROPHONE, 'tools:node': 'remove' }]);

  const violations = checkAndroidManifest(appManifest, [createManifest([MICROPHONE])]);

  expect(violations).not.toContain(MICROPHONE_VIOLATION);
});

test('a missing permission is a violation', () => {
  expect(checkAndroidManifest(createManifest([]), [])).toContain(
    'AndroidManifest.xml lacks android.permission.CAMERA',
  );
});

test.each(['android:allowBackup', 'android:usesCleartextTraffic'])(
  'enabling %s is a violation',
  (name) => {
    const violations = checkAndroidManifest(createManifest([], { [name]: 'true' }), []);

    expect(violations).toContain(`AndroidManifest.xml does not set ${name} to false`);
  },
);

test.each([
  ['NSMicrophoneUsageDescription', '<string>Text</string>'],
  ['UIBackgroundModes', '<array><string>location</string></array>'],
  ['NSAllowsArbitraryLoads', '<true/>'],
])('%s in Info.plist is a violation', (key, valueXml) => {
  expect(checkInfoPlist(`<key>${key}</key>\n  ${valueXml}`)).toContain(
    `Info.plist has the unexpected ${key}`,
  );
});
