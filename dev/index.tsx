// The dev entry: the real app on stand-ins, in a phone frame beside the simulator's panel.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { launchSimulation } from './simulator/launch.ts';
import { SimulatorPage } from './simulator/page.tsx';
import { claimTab } from './simulator/single-tab.ts';

const launched = claimTab().then((claimed) => (claimed ? launchSimulation() : null));

registerRootComponent(() => <SimulatorPage launched={launched} />);
