/** A backup is read whole, and must fit twice into the heap that Android gives an app. */
export const MAX_BACKUP_MEGABYTES = 64;

export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
