const {availableParallelism} = require('node:os');

module.exports = {
  projects: ['<rootDir>/*/jest*.config.js'],
  testTimeout: 120_000,
  // Each test file opens a database, whose memory its process keeps.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
};
