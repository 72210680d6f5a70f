import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './createFunctions';
import { createMailTransport } from './mail/mailTransport';
import { createObjectStorage } from './media/objectStorage';
import { createPushTransport } from './notifications/pushTransport';

initializeApp();
setGlobalOptions({ secrets: ['SMTP_URL', 'S3_SECRET_ACCESS_KEY', 'APNS_PRIVATE_KEY'] });

// Deployment loads this file without the configuration, so each adapter checks its values on first use.
module.exports = createFunctions({
  publicBaseUrl: process.env.PUBLIC_BASE_URL,
  appDownloadUrl: process.env.APP_DOWNLOAD_URL,
  mailTransport: createMailTransport(process.env),
  pushTransport: createPushTransport(process.env),
  objectStorage: createObjectStorage(process.env),
});
