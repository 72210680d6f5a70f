/** Returns everything that `client` keeps in the phone's storage, as one string. */
export async function readStoredText(client) {
  await client.store.persistor.flush();
  return [...client.services.storage.values.values()].join();
}
