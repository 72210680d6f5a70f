export function createSocialSignIn() {
  return {};
}
