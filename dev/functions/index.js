import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { createMailTransport } from '../../functions/src/mail/mailTransport';
import backendConfig from '../backendConfig.json';
import { createFakeObjectStorage } from './objectStorage';
import { PUBLIC_BASE_URL } from './publicUrls';
import { createFakePushTransport } from './pushTransport';

initializeApp();

module.exports = createFunctions({
  publicBaseUrl: PUBLIC_BASE_URL,
  mailTransport: createMailTransport({
    SMTP_URL: `smtp://127.0.0.1:${backendConfig.ports.smtp}`,
    MAIL_FROM: 'Forelock <mail@forelock.example>',
  }),
  pushTransport: createFakePushTransport(),
  objectStorage: createFakeObjectStorage(),
});
