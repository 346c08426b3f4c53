import { parseSync, types } from '@babel/core';

import { ENTRY_FILE } from './releaseBundle';

export interface BundleModule {
  path: string;
  /** The modules that it requires while it is being evaluated, rather than on first use. */
  eagerDependencyPaths: string[];
}

/**
 * Reads the `__d(factory, id, dependencyIds)` calls that define the modules of a Metro bundle.
 * `sourcePaths` is from its source map: the polyfills, then the modules in the order of their ids.
 */
export function parseBundleModules(bundleCode: string, sourcePaths: string[]): BundleModule[] {
  const definitions = findModuleDefinitions(bundleCode);
  const modulePaths = sourcePaths.slice(sourcePaths.indexOf(ENTRY_FILE));
  if (modulePaths.length !== definitions.length) {
    throw new Error(
      `sourcePaths lists ${modulePaths.length} modules, but bundleCode defines ${definitions.length}`,
    );
  }

  return modulePaths.map((path, moduleId) => ({
    path,
    eagerDependencyPaths: findEagerDependencyIds(definitions[moduleId]).flatMap(
      dependencyId => modulePaths[dependencyId] ?? [],
    ),
  }));
}

function findModuleDefinitions(bundleCode: string): types.CallExpression[] {
  const ast = parseSync(bundleCode, { configFile: false, sourceType: 'script' });

  return (ast?.program.body ?? [])
    .filter(statement => types.isExpressionStatement(statement))
    .map(statement => statement.expression)
    .filter(expression => types.isCallExpression(expression))
    .filter(call => types.isIdentifier(call.callee, { name: '__d' }));
}

/** Resolves each `_dependencyMap[index]` that is in the factory but not in a nested function. */
function findEagerDependencyIds(definition: types.CallExpression | undefined): number[] {
  const [factory, , dependencyIds] = definition?.arguments ?? [];
  if (!types.isFunctionExpression(factory) || !types.isArrayExpression(dependencyIds)) {
    throw new TypeError('definition must have the form __d(factory, id, dependencyIds)');
  }

  const eagerIds: number[] = [];
  types.traverse(factory.body, (node, ancestors) => {
    const index = getDependencyIndex(node);
    if (index === null || ancestors.some(ancestor => types.isFunction(ancestor.node))) {
      return;
    }

    // The id of an optional dependency that is not installed is null.
    const dependencyId = dependencyIds.elements[index];
    if (types.isNumericLiteral(dependencyId)) {
      eagerIds.push(dependencyId.value);
    }
  });
  return eagerIds;
}

function getDependencyIndex(node: types.Node): number | null {
  if (
    types.isMemberExpression(node) &&
    types.isIdentifier(node.object, { name: '_dependencyMap' }) &&
    types.isNumericLiteral(node.property)
  ) {
    return node.property.value;
  }
  return null;
}
