/** Runs netinfo's own JavaScript on a native module that reports as iOS does. */
function readInitialStatus(isConnected) {
  jest.resetModules();
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ isConnected }),
  };
  const { network } = jest.requireActual('./network');
  return new Promise(resolve => network.subscribe(resolve));
}

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'reports a native isConnected of %s as %s',
  async (isConnected, expected) => {
    expect(await readInitialStatus(isConnected)).toBe(expected);
  },
);

test('sends no reachability request', async () => {
  await readInitialStatus(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
