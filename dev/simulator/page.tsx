import { Suspense, use, type CSSProperties, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../../src/screens/theme/palette.ts';
import { FONT } from '../../src/screens/theme/theme.ts';
import { PhoneFrame } from './frame/phone-frame.tsx';
import styles from './page.module.css';
import { Panel } from './panel/panel.tsx';
import { SimulationContext, type Simulation } from './simulation.ts';

/** Null when another tab has the simulator. */
type Launched = Promise<Simulation | null>;

/** The app's palette and typefaces, as CSS variables. */
function useThemeVariables(): CSSProperties {
  const { sign, hazard, ...roles } = useColorScheme() === 'dark' ? DARK : LIGHT;
  const fonts = Object.entries(FONT).map(
    ([weight, family]) => [weight, `${family}, system-ui, sans-serif`] as const,
  );
  const variables = [...Object.entries({ ...roles, ...sign }), ...fonts];
  return Object.fromEntries(variables.map(([name, value]) => [`--${name}`, value]));
}

function Simulator({ launched }: { launched: Launched }): ReactNode {
  const simulation = use(launched);
  if (!simulation) {
    return (
      <main className={styles.message}>
        <h1>The simulator is open in another tab</h1>
        <p>Only one tab can use the app’s database. Close the other one, and this tab takes over.</p>
      </main>
    );
  }
  return (
    <SimulationContext value={simulation}>
      <PhoneFrame />
      <Panel />
    </SimulationContext>
  );
}

export function SimulatorPage({ launched }: { launched: Launched }): ReactNode {
  return (
    <div className={styles.page} style={useThemeVariables()}>
      <Suspense>
        <Simulator launched={launched} />
      </Suspense>
    </div>
  );
}
