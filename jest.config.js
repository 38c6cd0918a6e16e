// The phone's tests need Babel and React Native's presets, so they have a config of their own.
const nodeProject = (name) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transform: {},
});

export default {
  projects: ['rules', 'chart', 'backend', 'dev'].map(nodeProject),
  testTimeout: 60_000,
};
