import { assertReleaseSources } from './sources';

const WORKSPACES = ['app', 'contract'];

test.each([
  'app/index.js',
  'contract/src/money.ts',
  'node_modules/library/dev/index.js',
])('accepts %s', sourcePath => {
  expect(() => assertReleaseSources([sourcePath], WORKSPACES)).not.toThrow();
});

test.each([
  'dev/billing/localBilling.ts',
  'test/native/blobUtil.ts',
  'server/src/main.ts',
  'app/src/services/native/uploader.test.ts',
])('rejects %s by name', sourcePath => {
  expect(() => assertReleaseSources([sourcePath], WORKSPACES)).toThrow(
    sourcePath,
  );
});
