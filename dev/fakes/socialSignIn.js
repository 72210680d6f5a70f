export function createFakeSocialSignIn() {
  return {};
}
