import { renderHorseImage } from '../seed/photos';

/** Answers the open "Add a photo" menu with a drawn picture. `picture` is `{ colour, poseIndex }`. */
export async function pickPhoto(app, picture) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose from library'),
  ]);
  await fileChooser.setFiles({
    name: 'horse.png',
    mimeType: 'image/png',
    buffer: await renderHorseImage(picture),
  });
}
