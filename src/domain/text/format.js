/** Returns `count` with the singular or plural noun: "1 horse", "3 horses". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins `names` as a sentence does: "Bella, Ember and Hazel". */
export function joinNames(names) {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the first name, or the whole `displayName` where the first word is a title. */
export function getShortName(displayName) {
  const [firstWord] = displayName.trim().split(/\s+/);
  return /^(dr|mr|mrs|ms|miss|prof|former)\.?$/i.test(firstWord) ? displayName : firstWord;
}

/** Returns `title` without the characters that a file system or a file URL reserves. */
export function toFileName(title, extension) {
  return `${title.replace(/[\s/\\:*?"<>|#%.[\]{}^`]+/g, ' ').trim()}.${extension}`;
}
