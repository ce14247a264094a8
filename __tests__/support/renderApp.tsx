import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestEnvironment } from './createTestEnvironment';

/** The tab navigator updates its state from a timer after it mounts or switches. */
const TAB_TRANSITION_MS = 50;

/** Renders the whole app on a new simulated phone that has `contacts`. */
export async function renderApp(contacts = []) {
  return launchApp(await createTestEnvironment(contacts));
}

/** Renders the whole app on a prepared environment. */
export async function launchApp(environment) {
  render(<App services={environment.services} />);
  await flushUpdates();
  await waitInAct(TAB_TRANSITION_MS);
  return environment;
}

/** Lets pending promises and zero-delay timers finish, and renders their results. */
export async function flushUpdates() {
  await waitInAct(0);
  // A list that the first pass rendered updates again in the next frame.
  await waitInAct(0);
}

function waitInAct(durationMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

/** Presses the last control with this role and name, so an open sheet takes precedence. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await flushUpdates();
}

export async function openTab(name) {
  await pressControl(name, 'tab');
  await waitInAct(TAB_TRANSITION_MS);
}

export async function openManageEntry(title) {
  await openTab('Manage');
  await pressControl(title);
}
