export function createFakeDeviceContacts() {
  return {};
}
