import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { runReactNativeCli } from './reactNativeCli';

export const ENTRY_FILE = 'index.js';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
}

/** hermes-compiler, a dependency of React Native, has no binary for Linux on Arm. */
const HERMESC_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

/** Bundles with the options of a Gradle or Xcode release build, which leave minifying to Hermes. */
export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const bundlePath = `${outputDirectory}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  return { bundlePath, sourceMapPath };
}

/** Returns the size of the bytecode in bytes, or null if this host has no hermesc. */
export function compileBytecode(bundlePath: string): number | null {
  const hermescDirectory = HERMESC_DIRECTORIES[`${process.platform}-${process.arch}`];
  if (!hermescDirectory) {
    return null;
  }

  const hermescPath = `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  return statSync(bytecodePath).size;
}
