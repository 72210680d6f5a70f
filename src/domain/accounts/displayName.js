export const MAX_DISPLAY_NAME_LENGTH = 60;

/** Returns the `name` that a sign-in provider gave, or without one the local part of `email`. */
export function toDisplayName(name, email) {
  return (name?.trim() || email.split('@')[0]).slice(0, MAX_DISPLAY_NAME_LENGTH);
}
