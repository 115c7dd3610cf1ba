/** The server's origin, with no slash at the end. */
export function serverUrl(): string {
  return new URL(process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:8080')
    .origin;
}
