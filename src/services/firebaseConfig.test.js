import { validateFirebaseConfig } from './firebaseConfig';

test('validateFirebaseConfig names each missing environment variable', () => {
  expect(() => validateFirebaseConfig({ apiKey: 'key', projectId: '' })).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
