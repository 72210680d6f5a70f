import { UserFacingError } from '../errors';
import { formatInteger } from '../text/format';

const MAX_IMPORT_ROW_COUNT = 2000;

const MAX_FILE_MEGABYTES = 10;

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new UserFacingError(
      `This file is over ${MAX_FILE_MEGABYTES} MB. Save just the horse list and try again.`,
    );
  }
}

export function checkRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new UserFacingError(
      `One import takes up to ${formatInteger(MAX_IMPORT_ROW_COUNT)} horses. Split the file and import each part.`,
    );
  }
}
