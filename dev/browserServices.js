import { browserLocalPersistence } from 'firebase/auth';
import { BrowserDatePicker } from './fakes/BrowserDatePicker';
import { browserNetwork } from './fakes/browserNetwork';

// A phone draws no focus ring around an input.
document.head.insertAdjacentHTML('beforeend', '<style>*:focus { outline: none }</style>');

export const authPersistence = browserLocalPersistence;

export const platformServices = {
  network: browserNetwork,
  DatePicker: BrowserDatePicker,
};
