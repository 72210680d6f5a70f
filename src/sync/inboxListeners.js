export function startInboxListeners() {
  return () => {};
}
