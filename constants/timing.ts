export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const REQUEST_TIMEOUT_MS = 15 * SECOND;
export const POLL_INTERVAL_MS = 10 * SECOND;
export const OFFLINE_AFTER_MS = 3 * POLL_INTERVAL_MS;
export const SPARKLINE_SPAN_MS = 10 * MINUTE;
export const DISCOVERY_LIMIT_MS = 30 * SECOND;
export const ADOPTION_LIMIT_MS = 120 * SECOND;
export const EXTENDER_LIMIT_MS = 3 * MINUTE;
export const DUMP_LIMIT_MS = 5 * MINUTE;

/** How long a device waits for a confirmation before it restores its old settings. */
export const ROLLBACK_MS = 90 * SECOND;
/** The same, when the phone or an extender must first get back on the Wi-Fi. */
export const REJOIN_ROLLBACK_MS = 3 * MINUTE;
