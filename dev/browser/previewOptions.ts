/** The query parameters of the browser preview. */
export type PreviewOptions = {
  /** Opens a temporary database filled with this sample, and leaves the stored one untouched. */
  sample?: string;
  /** The local time at which the clock starts, such as `2025-05-12T10:32`. */
  now?: string;
  /** A BCP 47 tag that replaces the browser's. */
  locale?: string;
  /** 2 is the system's 200% text size. */
  fontScale?: string;
  /** The initial state of the notification permission. */
  permission?: string;
  /**
   * `write` makes every database write fail. `open` and `damaged` show that state of the recovery screen, as do
   * `newer`, `migration` and `render` together with `sample`.
   */
  fail?: string;
};

export function readPreviewOptions(): PreviewOptions {
  return Object.fromEntries(new URLSearchParams(location.search));
}
