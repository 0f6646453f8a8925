import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

import { readJsonFile } from './firebase-config';

export async function getBundleOptions(
  entryPoint: string,
  sourceDirectory: string,
): Promise<BuildOptions> {
  const { main } = await readJsonFile<{ main: string }>(path.join(sourceDirectory, 'package.json'));
  return {
    entryPoints: [entryPoint],
    outfile: path.join(sourceDirectory, main),
    bundle: true,
    platform: 'node',
    // The emulator patches the SDKs. The other packages are bundled, because a source directory
    // outside functions/ cannot resolve the versions in functions/node_modules.
    external: ['firebase-admin', 'firebase-functions', '@google-cloud/firestore'],
    logLevel: 'silent',
  };
}

/** Bundles `entryPoint` into the `main` file of the package in `sourceDirectory`. */
export async function bundleFunctions(entryPoint: string, sourceDirectory: string): Promise<void> {
  await build(await getBundleOptions(entryPoint, sourceDirectory));
}
