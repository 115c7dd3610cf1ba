/** The server that serves the web app also serves its API. */
export function serverUrl(): string {
  return window.location.origin;
}
