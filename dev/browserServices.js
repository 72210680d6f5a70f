import { browserLocalPersistence } from 'firebase/auth';
import { BrowserDatePicker } from './fakes/BrowserDatePicker';
import { browserMediaFiles } from './fakes/browserMediaFiles';
import { browserMediaPicker } from './fakes/browserMediaPicker';
import { browserNetwork } from './fakes/browserNetwork';
import { createFakeDeviceContacts } from './fakes/deviceContacts';

// A phone draws no focus ring around an input.
document.head.insertAdjacentHTML('beforeend', '<style>*:focus { outline: none }</style>');

export const authPersistence = browserLocalPersistence;

export const platformServices = {
  network: browserNetwork,
  DatePicker: BrowserDatePicker,
  mediaFiles: browserMediaFiles,
  mediaPicker: browserMediaPicker,
  deviceContacts: createFakeDeviceContacts(),
};
