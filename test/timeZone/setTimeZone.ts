declare const setProcessTimeZone: (timeZone: string) => void;

/** Lasts until the end of the test. The test file must name `timeZoneEnvironment.js` in its Jest environment pragma. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
