import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { App } from '../../src/App';
import type { AppProcess, PortInterceptor } from '../../dev/fakes/appProcess';
import { addCleanupTask } from '../support/cleanup';
import { createTestApp, type TestApp, type TestAppOptions } from '../support/testApp';
import type { TestPhone } from '../support/testPhone';

// The fakes do real file and database I/O, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };

/** Like `createTestApp`, with onboarding completed. Arrange through it, then call `renderApp`. */
export function createOnboardedApp(options: TestAppOptions = {}): Promise<TestApp> {
  return createTestApp({ ...options, settings: { isOnboardingComplete: true, ...options.settings } });
}

/** Launches the real app in a new process, on the phone's stored data. */
export async function renderApp(phone: TestPhone, interceptor?: PortInterceptor): Promise<AppProcess> {
  await phone.killProcess();
  const appProcess = phone.startProcess();
  if (interceptor) appProcess.interceptor = interceptor;
  // Scans and runs do real I/O and update the screen between a test's steps, outside any `act` scope.
  // Tests therefore wait with `findBy`, and React must not expect `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { unmount } = render(<App services={appProcess.services} />);
  addCleanupTask(unmount);
  return appProcess;
}

/** Waits for the button to be on screen and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export function openTab(name: 'Home' | 'Albums' | 'Settings'): Promise<void> {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function toggleSwitch(name: string): Promise<void> {
  const switchElement = await screen.findByRole('switch', { name });
  fireEvent(switchElement, 'valueChange', switchElement.props.value !== true);
}

/** A LegendList renders no row until its scroll view reports a size, which Jest never does. */
export function layOutLists(): void {
  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
  }
}
