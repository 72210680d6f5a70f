import { screen } from '@testing-library/react-native';
import { signInThroughScreens } from './app';
import { createEmulatorDevice } from './emulatorDevice';

/** Opens the app against the emulators as `account`, which has a stable, and returns the device. */
export async function openEmulatorApp(account) {
  const device = await createEmulatorDevice();
  await signInThroughScreens(device, account);
  await screen.findByRole('tab', { name: 'Horses' });
  return device;
}
