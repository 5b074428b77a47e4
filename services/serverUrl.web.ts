export function serverUrl(path = ''): string {
  return window.location.origin + path;
}
