import { browserLocalPersistence } from 'firebase/auth';
import { BrowserDatePicker } from './fakes/BrowserDatePicker';
import { browserDocuments } from './fakes/browserDocuments';
import { browserMediaFiles } from './fakes/browserMediaFiles';
import { browserMediaPicker } from './fakes/browserMediaPicker';
import { browserNetwork } from './fakes/browserNetwork';
import { createFakeDeviceContacts } from './fakes/deviceContacts';

// A phone draws no focus ring around an input, and grows a multiline one with its text.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>*:focus { outline: none } textarea { field-sizing: content }</style>',
);

export const authPersistence = browserLocalPersistence;

export const platformServices = {
  network: browserNetwork,
  DatePicker: BrowserDatePicker,
  documents: browserDocuments,
  mediaFiles: browserMediaFiles,
  mediaPicker: browserMediaPicker,
  deviceContacts: createFakeDeviceContacts(),
};
