/** Prints each push in the emulator's log. */
export function createFakePushTransport() {
  return {
    async send({ platform, title, body }) {
      console.log(`Push to ${platform}: ${title}: ${body}`);
      return { isTokenRejected: false };
    },
  };
}
