const VARIABLE_BY_OPTION = {
  apiKey: 'EXPO_PUBLIC_FIREBASE_API_KEY',
  projectId: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  appId: 'EXPO_PUBLIC_FIREBASE_APP_ID',
};

/** Returns `config`, or throws an error that names the environment variable of each missing option. */
export function validateFirebaseConfig(config) {
  const missingVariables = Object.entries(VARIABLE_BY_OPTION)
    .filter(([option]) => !config[option])
    .map(([, variable]) => variable);
  if (missingVariables.length > 0) {
    throw new Error(`Missing environment variables: ${missingVariables.join(', ')}. See .env.example.`);
  }
  return config;
}
