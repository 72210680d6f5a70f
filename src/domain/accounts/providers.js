export const PROVIDER_LABELS = { 'apple.com': 'Apple', 'google.com': 'Google' };

export const SIGN_IN_OFFLINE_MESSAGE = 'Sign-in needs a connection. Check your signal and try again.';
