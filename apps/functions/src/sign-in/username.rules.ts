/** Applies Moodle's default cleaning, so that every spelling of an account gives one name. */
export function normalizeUsername(username: string): string {
  return username.toLowerCase().replace(/[^a-z0-9._@-]/g, '');
}

/** A username can contain `@`. It becomes `+`, which no normalized username contains. */
export function createEmailIdentifier(username: string, domain: string): string {
  return `${normalizeUsername(username).replaceAll('@', '+')}@${domain}`;
}

/** The campus can rename a user or reassign a username, but never reuses an id. */
export function createUserId(campusUserId: number): string {
  return `campus-${campusUserId}`;
}
