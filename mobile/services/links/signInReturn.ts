// For the web, where the whole page goes to Google and back.
export const RETURN_PATH = '/app/signed-in';
const LEFT_PATH_KEY = 'signIn.leftPath';

export function isBackFromGoogle(): boolean {
  return window.location.pathname === RETURN_PATH;
}

/** Where the user is, or was when they left to sign in. */
export function currentPath(): string {
  return isBackFromGoogle()
    ? (sessionStorage.getItem(LEFT_PATH_KEY) ?? '/')
    : window.location.pathname;
}

export function rememberPath(): void {
  sessionStorage.setItem(LEFT_PATH_KEY, currentPath());
}

/** This also takes Google's answer out of the address bar and the history. */
export function restorePath(): void {
  window.history.replaceState(null, '', currentPath());
}
