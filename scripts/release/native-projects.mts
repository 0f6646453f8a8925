import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import configPlugins from 'expo/config-plugins.js';

import { checkAndroidManifest, checkInfoPlist } from './rules';
import { runExpo } from './run-expo.mts';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets/images'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** The manifests of Maven dependencies are not included: only a Gradle build downloads those. */
async function findLibraryManifestPaths(): Promise<string[]> {
  const { stdout } = await execa('npm', ['query', '.prod']);
  const packages: { path: string }[] = JSON.parse(stdout);
  return packages
    .map((dependency) => path.join(dependency.path, 'android', MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Generates the native projects in `projectDirectory`, and checks permissions and transport. */
export async function checkNativeProjects(projectDirectory: string): Promise<string[]> {
  for (const inputPath of PREBUILD_INPUTS) {
    await cp(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpo(['prebuild', projectDirectory, '--no-install']);

  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app', MANIFEST_PATH),
  );
  const libraryManifestPaths = await findLibraryManifestPaths();
  const libraryManifests = await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync));
  const plistXml = await readFile(path.join(projectDirectory, 'ios/PaasKaam/Info.plist'), 'utf8');
  console.log(
    `Read Info.plist, AndroidManifest.xml and ${libraryManifests.length} library manifests.`,
  );
  return [...checkAndroidManifest(appManifest, libraryManifests), ...checkInfoPlist(plistXml)];
}
