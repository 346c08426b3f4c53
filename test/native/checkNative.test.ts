import { parseBundleModules } from '../../scripts/checkNative/bundleModules';
import {
  findDevelopmentCodeErrors,
  findEagerImportErrors,
} from '../../scripts/checkNative/bundleRules';

describe('parseBundleModules', () => {
  const sourceMap = { version: 3, sources: ['App.tsx'], names: [], mappings: 'AAAA' };
  const bundleCode = `__d(function (global, _$$_REQUIRE, _dependencyMap) {
    var _eager = _interopRequireDefault(_$$_REQUIRE(_dependencyMap[0]));
    function App() {
      return _$$_REQUIRE(_dependencyMap[1]).deferred;
    }
  },7,[20,21]);`;

  it('reads the id and the source path of a module', () => {
    expect(parseBundleModules(bundleCode, sourceMap)).toMatchObject([{ id: 7, path: 'App.tsx' }]);
  });

  it('lists a top-level require as eager, but not one inside a function', () => {
    expect(parseBundleModules(bundleCode, sourceMap)).toMatchObject([{ eagerDependencyIds: [20] }]);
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
  const library = { id: 1, path: 'node_modules/bwip-js/index.js', eagerDependencyIds: [] };
  const wrapper = { id: 2, path: 'src/domain/labels/code128.ts', eagerDependencyIds: [library.id] };

  it('accepts a library that only its wrapper evaluates', () => {
    expect(findEagerImportErrors([library, wrapper])).toEqual([]);
  });

  it.each([library, wrapper])('rejects another module that evaluates $path', ({ id, path }) => {
    const importer = { id: 3, path: 'App.tsx', eagerDependencyIds: [id] };

    expect(findEagerImportErrors([library, wrapper, importer])).toEqual([
      expect.stringContaining(`App.tsx evaluates ${path}`),
    ]);
  });
});
