/** Takes `clients` offline, calls `edit(client, index)` on each, and then sends their queues one after another. */
export async function sendOfflineEdits(clients, edit) {
  for (const [index, client] of clients.entries()) {
    await client.setOnline(false);
    edit(client, index);
  }
  for (const client of clients) {
    await client.setOnline(true);
    await client.waitForEmptyQueue();
  }
}
