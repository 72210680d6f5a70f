import { createAuthPersistence } from '../src/services/authPersistence';
import { DatePicker } from '../src/services/DatePicker';
import { network } from '../src/services/network';

export const authPersistence = createAuthPersistence();

export const platformServices = {
  network,
  DatePicker,
};
