import { LogBox } from 'react-native';
import { createAuthPersistence } from '../src/services/authPersistence';
import { DatePicker } from '../src/services/DatePicker';
import { deviceContacts } from '../src/services/deviceContacts';
import { documents } from '../src/services/documents';
import { mediaFiles } from '../src/services/mediaFiles';
import { mediaPicker } from '../src/services/mediaPicker';
import { network } from '../src/services/network';

// react-native-modal causes this warning.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

export const authPersistence = createAuthPersistence();

export const platformServices = {
  network,
  DatePicker,
  mediaFiles,
  mediaPicker,
  deviceContacts,
  documents,
};
