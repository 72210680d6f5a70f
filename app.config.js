const APPLICATION_ID = 'app.forelock.mobile';

module.exports = {
  name: 'Forelock',
  slug: 'forelock',
  version: '1.0.0',
  // Google redirects to the application id after sign-in.
  scheme: ['forelock', APPLICATION_ID],
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#23593F',
    },
    // A restored backup would replay an old mutation queue on another phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    'expo-font',
    'expo-localization',
    'expo-video',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F4F7F2',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0E1511' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Forelock adds the photos and videos you choose to horses, notes, chat and sales.',
        cameraPermission: 'Forelock uses the camera to take photos and videos of your horses.',
        microphonePermission: 'Forelock records sound with the sales videos you film.',
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Forelock lists your contacts so you can pick which to save to your stable.' },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#23593F' }],
  ],
};
