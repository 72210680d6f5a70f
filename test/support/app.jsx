// Drives the whole app through its screens. Controls are found by role and accessible name.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { createMemoryDevice, getMemoryAccount } from './memoryStable';

function TextDatePicker({ mode, value, onChange }) {
  return <TextInput aria-label={`Pick a ${mode}`} value={value} onChangeText={onChange} />;
}

export function renderApp(device) {
  render(<App services={{ ...device.services, DatePicker: TextDatePicker }} />);
}

/** Presses the enabled control named `name`. Of several it takes the last, which is the one in an open modal. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

/** Presses the buttons named `names`, in order. */
export async function pressButtons(names) {
  for (const buttonName of names) {
    await pressControl(buttonName);
  }
}

export function openTab(name) {
  return pressControl(new RegExp(`^${name}`), 'tab');
}

export async function fillField(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => {
    fireEvent.changeText(inputs.at(-1), text);
  });
}

/** Sets the DateField or TimeField named `label` to `value`: "YYYY-MM-DD" or "HH:mm". */
export async function pickDate(label, value) {
  await pressControl(label);
  await fillField(/^Pick a/, value);
  await pressControl('Done');
}

export function waitForTextToDisappear(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Renders the app on `device` and signs in as `account`. */
export async function signInThroughScreens(device, account) {
  renderApp(device);
  await fillField('Email', account.email);
  await fillField('Password', account.password);
  await pressControl('Sign in');
}

/** Opens the app as `userId` of an in-memory `stable`, and returns the device. `services` replace its fakes. */
export async function openMemoryApp(stable, { userId = 'anna', services } = {}) {
  const device = createMemoryDevice(stable.server);
  Object.assign(device.services, services);
  await signInThroughScreens(device, getMemoryAccount(userId));
  await screen.findByRole('tab', { name: 'Horses' });
  return device;
}

/** Opens Horse Detail from the Horses tab, and then `tabName` if it is given. */
export async function openHorse(horseName, tabName) {
  await openTab('Horses');
  await pressControl(horseName);
  await openTab(tabName ?? 'Overview');
}
