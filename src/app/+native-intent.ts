/** Any web page can open a link into the app, so every link leads to Home and its Start button. */
export function redirectSystemPath({ path }: { path: string }): string {
  const isLink = path.includes(':');
  return isLink ? '/' : path;
}
