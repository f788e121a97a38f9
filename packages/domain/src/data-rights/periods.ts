/** How long a deletion request can be withdrawn. The purge follows within the hour. */
export const DELETION_GRACE_DAYS = 14;
export const EXPORT_KEPT_DAYS = 7;
