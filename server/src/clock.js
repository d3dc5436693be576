/** Returns the current time as an ISO instant. */
export function getNow() {
  return new Date().toISOString();
}
