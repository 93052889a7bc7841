export { CrashScreen as ErrorBoundary } from '../screens/shell/crash-screen.tsx';
export { RootLayout as default } from '../screens/shell/root-layout.tsx';

/** Home lies under whichever screen a link opens. */
export const unstable_settings = { anchor: 'index' };
