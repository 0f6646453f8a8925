import type { AndroidManifest } from 'expo/config-plugins';

// Each function here returns a description of every violation that it finds.

export const MAX_ANDROID_EXPORT_BYTES = 10_500_000;

const NON_PRODUCTION_PATH_PATTERN = /^(\.\.\/|\/)*(dev|test|bench)\//;

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
];
const DISABLED_ANDROID_ATTRIBUTES = ['android:allowBackup', 'android:usesCleartextTraffic'];

// The app never requests the photo library, but expo-image-picker links its API, for which the
// App Store requires a text.
const IOS_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function compareNames(fileName: string, actualNames: string[], expectedNames: string[]): string[] {
  const unexpectedNames = [...new Set(actualNames)].filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...unexpectedNames.map((name) => `${fileName} has the unexpected ${name}`),
    ...missingNames.map((name) => `${fileName} lacks ${name}`),
  ];
}

/** Requiring `entryPath` proves that `modulePaths` have the format that the pattern expects. */
export function checkModulePaths(
  bundleName: string,
  modulePaths: string[],
  entryPath: string,
): string[] {
  if (!modulePaths.includes(entryPath)) return [`the ${bundleName} bundle lacks ${entryPath}`];
  return modulePaths
    .filter((modulePath) => NON_PRODUCTION_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `the ${bundleName} bundle contains ${modulePath}`);
}

export function checkAndroidExportSize(byteCount: number): string[] {
  return byteCount > MAX_ANDROID_EXPORT_BYTES
    ? [`the Android export has ${byteCount} bytes, expected at most ${MAX_ANDROID_EXPORT_BYTES}`]
    : [];
}

/** Merges permissions as Gradle does: the union of all manifests, less those that the app removes. */
function mergePermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const removedNames = (appManifest.manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);
  return [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$['android:name'])
    .filter((name) => !removedNames.includes(name));
}

export function checkAndroidManifest(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const permissions = mergePermissions(appManifest, libraryManifests);
  const attributes = appManifest.manifest.application?.[0]?.$;
  const enabledNames = DISABLED_ANDROID_ATTRIBUTES.filter((name) => attributes?.[name] !== 'false');
  return [
    ...compareNames('AndroidManifest.xml', permissions, ANDROID_PERMISSIONS),
    ...enabledNames.map((name) => `AndroidManifest.xml does not set ${name} to false`),
  ];
}

export function checkInfoPlist(plistXml: string): string[] {
  const keyPattern = /(?<=<key>)(\w+UsageDescription|UIBackgroundModes|NSExceptionDomains)/g;
  const cleartextPattern = /NSAllowsArbitraryLoads\w*(?=<\/key>\s*<true\/>)/g;
  const keys = [...(plistXml.match(keyPattern) ?? []), ...(plistXml.match(cleartextPattern) ?? [])];
  return compareNames('Info.plist', keys, IOS_USAGE_DESCRIPTIONS);
}
