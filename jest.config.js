// Tests of screens (.test.jsx) need Babel and React Native, so mobile/ has a config for those.
const nodeProject = (name) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transform: {},
});

export default {
  projects: ['rules', 'chart', 'backend', 'mobile', 'dev'].map(nodeProject),
  testTimeout: 60_000,
};
