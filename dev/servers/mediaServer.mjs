export async function startMediaServer() {
  return () => {};
}
