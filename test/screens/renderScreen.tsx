import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { cloneDeep } from 'es-toolkit';
import { AppState } from 'react-native';
import { App } from '../../app/App';
import { createAccount, UNSORTED } from '../app/support/builders';
import { storeSession } from '../app/support/cachedDevice';
import { createMemoryDevice } from '../app/support/memoryDevice';
import { createDefaultRoutes } from './defaultRoutes';
import { installStubApi, STUB_API_URL } from './StubApi';

AppState.currentState = 'active';
beforeEach(() => jest.useFakeTimers());

/** Lets `durationMs` of fake time pass, with the requests and renders it causes. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on an in-memory device and opens the screen or tab
 * `name`. "SignIn" starts signed out. The records are both stored on the device
 * and served by the stub API, whose default routes `routes` overrides.
 */
export async function renderScreen(
  name: string,
  {
    params,
    account,
    collections = [],
    posters = [],
    scans = [],
    routes = {},
    services,
    isOnline = true,
  } = {},
) {
  const records = cloneDeep({
    account: createAccount(account),
    collections: [UNSORTED, ...collections],
    posters,
    scans,
  });
  const api = installStubApi();
  api.setRoutes(createDefaultRoutes(records));
  api.setRoutes(routes);
  const device = { ...createMemoryDevice(STUB_API_URL), ...services };
  const navigation = createNavigationContainerRef();

  async function setOnline(isNowOnline: boolean) {
    api.isReachable = isNowOnline;
    act(() => device.network.setConnected(isNowOnline));
    await advanceTime();
  }

  if (!isOnline) await setOnline(false);
  if (name !== 'SignIn') await storeSession(device, records);
  render(<App services={device} navigationRef={navigation} />);
  await advanceTime();
  if (name !== 'SignIn') {
    await screen.findByRole('heading', { name: 'Collections' });
    const isTab = !navigation.getRootState().routeNames.includes(name);
    act(() =>
      isTab
        ? navigation.navigate('Tabs', { screen: name, params })
        : navigation.navigate(name, params),
    );
    await advanceTime();
  }
  return { api, device, navigation, records, setOnline };
}

/** Waits for an enabled control with the text or label `name`, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

let touchTimeMs = 0;

/** Taps one position twice. The second tap hits what is named `name` by then. */
export async function doubleTap(
  name: string | RegExp,
  { rendersBetweenTaps = false } = {},
) {
  const tapControl = () =>
    fireEvent.press(screen.getAllByRole('button', { name })[0], {
      nativeEvent: { pageX: 100, pageY: 100 },
      timeStamp: (touchTimeMs += 150),
    });
  touchTimeMs += 10_000;
  tapControl();
  if (rendersBetweenTaps) await advanceTime();
  tapControl();
  await advanceTime();
}
