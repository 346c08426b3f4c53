import { runReactNativeCli } from './reactNativeCli';
import { type Platform, PLATFORMS } from './releaseBundle';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Returns a message for each native library that one of the platforms would not link. */
export function findAutolinkingErrors(): string[] {
  const { dependencies } = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;

  return Object.entries(dependencies).flatMap(([packageName, { platforms }]) =>
    PLATFORMS.filter(platform => !platforms[platform]).map(
      platform => `${platform}: autolinking does not link ${packageName}`,
    ),
  );
}
