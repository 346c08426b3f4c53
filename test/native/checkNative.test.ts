import { parseBundleModules } from '../../scripts/checkNative/bundleModules';
import {
  findDevelopmentCodeErrors,
  findEagerImportErrors,
} from '../../scripts/checkNative/bundleRules';

describe('parseBundleModules', () => {
  const bundleCode = `
    __d(function (global, _$$_REQUIRE, _dependencyMap) {
      var _eager = _interopRequireDefault(_$$_REQUIRE(_dependencyMap[1]));
      function App() {
        return _$$_REQUIRE(_dependencyMap[0]).deferred;
      }
    },0,[1,2]);
    __d(function () {},1,[]);
    __d(function () {},2,[]);
    __r(0);`;

  it('lists a top-level require as eager, but not one inside a function', () => {
    const sourcePaths = ['polyfill.js', 'index.js', 'deferred.ts', 'eager.ts'];

    const [entryModule] = parseBundleModules(bundleCode, sourcePaths);

    expect(entryModule).toEqual({ path: 'index.js', eagerDependencyPaths: ['eager.ts'] });
  });

  it('throws when the source map and the bundle differ in their module count', () => {
    expect(() => parseBundleModules(bundleCode, ['index.js', 'eager.ts'])).toThrow(
      'sourcePaths lists 2 modules, but bundleCode defines 3',
    );
  });
});

describe('findDevelopmentCodeErrors', () => {
  it.each(['dev/logins.ts', 'test/support/setup.ts', 'node_modules/react-native-web/index.js'])(
    'rejects %s',
    path => {
      expect(findDevelopmentCodeErrors(['App.tsx', path])).toEqual([expect.stringContaining(path)]);
    },
  );

  it("accepts a library's own dev directory", () => {
    expect(findDevelopmentCodeErrors(['node_modules/library/dev/index.js'])).toEqual([]);
  });
});

describe('findEagerImportErrors', () => {
  const libraryPath = 'node_modules/bwip-js/index.js';
  const wrapperPath = 'src/domain/labels/code128.ts';

  it('accepts a wrapper that evaluates its library', () => {
    const wrapper = { path: wrapperPath, eagerDependencyPaths: [libraryPath] };

    expect(findEagerImportErrors([wrapper])).toEqual([]);
  });

  it.each([libraryPath, wrapperPath])('rejects another module that evaluates %s', path => {
    const importer = { path: 'App.tsx', eagerDependencyPaths: [path] };

    expect(findEagerImportErrors([importer])).toEqual([
      expect.stringContaining(`App.tsx evaluates ${path}`),
    ]);
  });
});
