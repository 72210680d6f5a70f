import sharp from 'sharp';
import { splitIntoChunks } from '../../src/domain/arrays';

const TILE_HEIGHT = 700;
const GAP = 10;
const SHEET_WIDTH = 2010;
const ROWS_PER_SHEET = 2;

async function layOutRows(imagePaths) {
  const rows = [];
  let left = SHEET_WIDTH;
  for (const imagePath of imagePaths) {
    const { data, info } = await sharp(imagePath)
      .resize({ height: TILE_HEIGHT })
      .toBuffer({ resolveWithObject: true });
    if (left + info.width > SHEET_WIDTH) {
      rows.push([]);
      left = GAP;
    }
    rows.at(-1).push({ input: data, left });
    left += info.width + GAP;
  }
  return rows;
}

/** Tiles `imagePaths` on numbered sheets for `area`, and returns the paths of the sheets. */
export async function writeContactSheets(area, imagePaths) {
  const sheets = splitIntoChunks(await layOutRows(imagePaths), ROWS_PER_SHEET);
  return Promise.all(
    sheets.map(async (rows, sheetIndex) => {
      const sheetPath = `screenshots/${area}-${sheetIndex + 1}.png`;
      const tiles = rows.flatMap((row, rowIndex) =>
        row.map((tile) => ({ ...tile, top: GAP + rowIndex * (TILE_HEIGHT + GAP) })),
      );
      const height = GAP + rows.length * (TILE_HEIGHT + GAP);
      await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: '#8A948C' } })
        .composite(tiles)
        .toFile(sheetPath);
      return sheetPath;
    }),
  );
}
