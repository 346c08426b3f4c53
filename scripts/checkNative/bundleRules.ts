import type { BundleModule } from './bundleModules';

const DEVELOPMENT_PATHS = ['dev/', 'test/', 'node_modules/react-native-web/'];

/** The two largest libraries, each with the one module that imports it. */
const DEFERRED_PATHS = [
  'node_modules/bwip-js/',
  'src/domain/labels/code128.ts',
  'node_modules/@cantoo/pdf-lib/',
  'src/services/labels/labelPdf.ts',
];

/** Returns a message for each bundled file that is not part of the product. */
export function findDevelopmentCodeErrors(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter(path => hasPrefix(path, DEVELOPMENT_PATHS))
    .map(path => `${path} is development code and must not be in a release bundle`);
}

/** Returns a message for each module that evaluates a deferred module before its first use. */
export function findEagerImportErrors(modules: BundleModule[]): string[] {
  return modules
    .filter(importer => !hasPrefix(importer.path, DEFERRED_PATHS))
    .flatMap(importer =>
      importer.eagerDependencyPaths
        .filter(path => hasPrefix(path, DEFERRED_PATHS))
        .map(
          path => `${importer.path} evaluates ${path} on load; use a named import in a function`,
        ),
    );
}

function hasPrefix(path: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => path.startsWith(prefix));
}
