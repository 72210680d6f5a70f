/** Returns `notes` with the pinned ones first, and otherwise newest first. */
export function sortNotes(notes) {
  return [...notes].sort(
    (first, second) => Number(second.pinned) - Number(first.pinned) || second.createdAt - first.createdAt,
  );
}

/** Returns the fields that must be reset for `note` to be consistent. */
export function getDependentNoteFields(note) {
  return note.isAlert && !note.pinned ? { isAlert: false } : {};
}
