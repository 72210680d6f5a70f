import { requireVariables } from './environment';

test('requireVariables names each variable without a value', () => {
  expect(() => requireVariables({ API_KEY: 'key', PROJECT_ID: '', APP_ID: undefined })).toThrow(
    'Missing environment variables: PROJECT_ID, APP_ID.',
  );
});
