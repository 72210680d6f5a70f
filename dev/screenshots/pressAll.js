/** Presses the buttons named `names`, in order. */
export async function pressAll(app, names) {
  for (const name of names) {
    await app.press(name);
  }
}
