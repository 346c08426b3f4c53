// Runs the steps of an Android and an iOS release build that need no platform SDK.
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import { relative } from 'node:path';

import { findAutolinkingErrors } from './autolinking';
import { parseBundleModules } from './bundleModules';
import { findDevelopmentCodeErrors, findEagerImportErrors } from './bundleRules';
import { runReactNativeCli } from './reactNativeCli';
import {
  buildReleaseBundle,
  compileBytecode,
  PLATFORMS,
  type ReleaseBundle,
} from './releaseBundle';

const OUTPUT_DIRECTORY = 'build/native-check';
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;

function main(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  console.log('Running autolinking and codegen');
  const errors = findAutolinkingErrors();
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}/codegen`]);

  for (const platform of PLATFORMS) {
    console.log(`Building the ${platform} release bundle`);
    const bundle = buildReleaseBundle(platform, OUTPUT_DIRECTORY);
    const bundleErrors = [...checkContents(bundle), ...checkBytecode(bundle)];
    errors.push(...bundleErrors.map(message => `${platform}: ${message}`));
  }

  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
    return;
  }
  console.log('Native checks passed');
}

function checkContents({ bundlePath, sourceMapPath }: ReleaseBundle): string[] {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMapPayload;
  const sourcePaths = sourceMap.sources.map(source => relative(process.cwd(), source));
  const modules = parseBundleModules(readFileSync(bundlePath, 'utf8'), sourcePaths);

  return [...findDevelopmentCodeErrors(sourcePaths), ...findEagerImportErrors(modules)];
}

function checkBytecode({ bundlePath }: ReleaseBundle): string[] {
  const byteCount = compileBytecode(bundlePath);
  if (byteCount === null) {
    console.warn(`  Not compiled: hermesc has no ${process.platform} ${process.arch} binary`);
    return [];
  }

  const sizeMb = byteCount / BYTES_PER_MB;
  console.log(`  Hermes bytecode: ${sizeMb.toFixed(2)} MB`);
  return sizeMb > MAX_BYTECODE_MB ? [`bytecode exceeds the ${MAX_BYTECODE_MB} MB limit`] : [];
}

main();
