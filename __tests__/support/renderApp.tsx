import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestEnvironment } from './createTestEnvironment';

/** Renders the whole app on a new simulated phone that has `contacts`. */
export async function renderApp(contacts = []) {
  return launchApp(await createTestEnvironment(contacts));
}

/** Renders the whole app on a prepared environment. */
export async function launchApp(environment) {
  render(<App services={environment.services} />);
  await flushUpdates();
  return environment;
}

export async function relaunchApp(environment) {
  screen.unmount();
  return launchApp(environment);
}

/** Lets pending promises and zero-delay timers finish, and renders their results. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Presses the last control with this role and name, so an open sheet takes precedence. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await flushUpdates();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function openManageEntry(title) {
  await openTab('Manage');
  await pressControl(title);
}
