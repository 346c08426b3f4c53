import { type NodePath, parseSync, traverse, types } from '@babel/core';
import { SourceMap, type SourceMapPayload } from 'node:module';

export interface BundleModule {
  id: number;
  /** Relative to the project root. */
  path: string;
  /** The modules that it requires while it is being evaluated, rather than on first use. */
  eagerDependencyIds: number[];
}

/** Reads the `__d(factory, id, dependencyIds)` calls that define the modules of a Metro bundle. */
export function parseBundleModules(bundleCode: string, payload: SourceMapPayload): BundleModule[] {
  const ast = parseSync(bundleCode, { configFile: false, sourceType: 'script' });
  if (!ast) {
    throw new Error('Babel returned no AST for bundleCode');
  }

  const sourceMap = new SourceMap(payload);
  const modules: BundleModule[] = [];

  traverse(ast, {
    CallExpression(call) {
      call.skip();

      const [, id, dependencyIds] = call.node.arguments;
      if (types.isNumericLiteral(id) && types.isArrayExpression(dependencyIds)) {
        const eagerDependencyIds = findEagerDependencyIndexes(call)
          .map(index => dependencyIds.elements[index])
          .filter(element => types.isNumericLiteral(element))
          .map(element => element.value);

        modules.push({ id: id.value, path: findSourcePath(id, sourceMap), eagerDependencyIds });
      }
    },
  });

  return modules;
}

/** Finds each `_dependencyMap[index]` in a module factory that is outside its nested functions. */
function findEagerDependencyIndexes(definition: NodePath<types.CallExpression>): number[] {
  const [factory] = definition.node.arguments;
  const indexes: number[] = [];

  definition.traverse({
    MemberExpression(member) {
      const { object, property } = member.node;
      if (
        types.isIdentifier(object, { name: '_dependencyMap' }) &&
        types.isNumericLiteral(property) &&
        member.getFunctionParent()?.node === factory
      ) {
        indexes.push(property.value);
      }
    },
  });

  return indexes;
}

function findSourcePath(node: types.Node, sourceMap: SourceMap): string {
  const lineNumber = node.loc?.start.line ?? 0;
  const origin = sourceMap.findOrigin(lineNumber, Infinity);
  if (!('fileName' in origin)) {
    throw new Error(`The source map has no entry for bundle line ${lineNumber}`);
  }
  return origin.fileName;
}
