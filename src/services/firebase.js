import { initializeApp, setLogLevel } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuth } from './auth';
import { createFunctionCaller } from './callFunction';
import { createDatabase } from './database';

/** Returns the SDK clients for `config`. `persistence` stores the sign-in between launches. */
export function createFirebaseClients({ config, persistence, appName }) {
  // The SDK logs each failed request with its content. The caller receives the error anyway.
  setLogLevel('silent');
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices(clients) {
  return {
    auth: createAuth(clients.auth),
    database: createDatabase(clients),
    callFunction: createFunctionCaller(clients.functions),
  };
}
