import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// These ship only as ES modules, so Babel has to read them too.
const UNTRANSPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux|react-error-boundary|@neaps|quick-lru|cheap-ruler|@shopify|d3-|internmap';

const onPlatform = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset.js`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: import.meta.dirname,
    testMatch: ['<rootDir>/__tests__/**/*.test.jsx'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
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
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  };
};

export default { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
