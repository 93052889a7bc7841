import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Launch } from './screens/shell/launch.tsx';
import type { Services } from './services.ts';

const routes = require.context('./app');

void preventAutoHideAsync();

/** The screens. An entry launches the services and hands them in. */
export function App({ services }: { services: Promise<Services> }): ReactNode {
  return (
    <Launch services={services}>
      <ExpoRoot context={routes} />
    </Launch>
  );
}
