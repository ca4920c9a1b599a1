module.exports = {
  projects: ['<rootDir>/*/jest*.config.js'],
  testTimeout: 120_000,
};
