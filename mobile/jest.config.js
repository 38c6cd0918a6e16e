import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

// These ship only as ES modules, so Babel has to read them too.
const UNTRANSPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux|react-error-boundary|@neaps|quick-lru|cheap-ruler|d3-|internmap|robust-predicates|uuid';

const TIDES = '@neaps/tide-predictor';

const onPlatform = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset.js`);
  const {
    '\\.[jt]sx?$': [, babelOptions],
    ...assetTransforms
  } = preset.transform;
  return {
    ...preset,
    rootDir: import.meta.dirname,
    testMatch: ['<rootDir>/__tests__/**/*.test.jsx'],
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          ...babelOptions,
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // It can be imported but not required, which Metro forgives and Jest does not.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      [TIDES]: fileURLToPath(import.meta.resolve(TIDES)),
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  };
};

export default {
  projects: ['ios', 'android'].map(onPlatform),
  maxWorkers: 2,
  testTimeout: 120_000,
};
