/**
 * Signs in as `profile` without a provider: the Auth emulator accepts JSON claims as an ID token.
 * Setting `profile` to null makes the user cancel.
 */
export function createFakeSocialSignIn() {
  const socialSignIn = {
    profile: { name: 'Sam Reed', email: 'sam@hilltop.example' },
    providerIds: ['apple.com', 'google.com'],

    async requestCredentials(providerId) {
      const { profile } = socialSignIn;
      const claims = profile && { ...profile, sub: profile.email, email_verified: true };
      return claims && { providerId, idToken: JSON.stringify(claims), authorizationCode: 'fake-code' };
    },

    revokeAppleAccess: async () => {},
  };
  return socialSignIn;
}
