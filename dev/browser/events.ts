/** A `CustomEvent` on `document` whose `detail` is SQL. The app is not notified, so its screens show stale records. */
export const EXECUTE_SQL_EVENT = 'execute-sql';
