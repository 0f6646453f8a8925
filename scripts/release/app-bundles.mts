import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { checkAndroidExportSize, checkModulePaths, MAX_ANDROID_EXPORT_BYTES } from './rules';
import { runExpo } from './run-expo.mts';

const PLATFORMS = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Exports the production bundles, and checks their modules and the Android size. */
export async function checkAppBundles(outputDirectory: string): Promise<string[]> {
  async function readJson<T>(fileName: string): Promise<T> {
    return JSON.parse(await readFile(path.join(outputDirectory, fileName), 'utf8'));
  }
  function sumFileSizes(fileNames: string[]): number {
    return [...new Set(fileNames)]
      .map((fileName) => statSync(path.join(outputDirectory, fileName)).size)
      .reduce((total, size) => total + size, 0);
  }

  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // With source maps, Hermes leaves the debug information out of the bytecode, as it does in a
  // Gradle release build. Without them, the export is about 3 MB larger than what ships.
  await runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = await readJson<ExportMetadata>('metadata.json');

  const violations: string[] = [];
  for (const platform of PLATFORMS) {
    const { sources } = await readJson<{ sources: string[] }>(
      `${fileMetadata[platform].bundle}.map`,
    );
    console.log(`The ${platform} bundle has ${sources.length} modules.`);
    violations.push(...checkModulePaths(platform, sources, '/index.tsx'));
  }

  const bytecodeBytes = sumFileSizes([fileMetadata.android.bundle]);
  const assetBytes = sumFileSizes(fileMetadata.android.assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `Android export: ${formatMegabytes(totalBytes)} of ${formatMegabytes(MAX_ANDROID_EXPORT_BYTES)}`,
    `(release bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)}).`,
  );
  return [...violations, ...checkAndroidExportSize(totalBytes)];
}
