// Inside a test, process.env is a copy that onnxruntime's native code cannot see.
process.env.ORT_DISABLE_TELEMETRY = '1';

module.exports = {
  // Each worker runs a server with its own threads and database connections.
  maxWorkers: 2,
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      roots: [
        '<rootDir>/contract/src',
        '<rootDir>/server/src',
        '<rootDir>/dev',
        '<rootDir>/test',
      ],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': '@swc/jest' },
    },
    '<rootDir>/app',
  ],
};
