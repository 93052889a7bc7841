import type { ReactNode } from 'react';
import { phoneTexts } from '../../../src/phone/texts.ts';
import { useLive } from '../../../src/screens/shell/services.ts';
import { useSimulation } from '../simulation.ts';
import { Action, Choice, Hint } from './controls.tsx';

export function PhoneControls(): ReactNode {
  const { handset, driver } = useSimulation();
  const { foreground, audioRoute, phone } = handset;
  const language = useLive(phone.language);
  const { siriPhrases, appName } = phoneTexts[language];
  const sayPhrase = (): void => {
    // The assistant opens the app to run its shortcut.
    foreground.set('app');
    void driver.startWatch('voice');
  };
  return (
    <>
      <Choice
        label="In front"
        options={[
          ['app', 'This app'],
          ['locked', 'Lock screen'],
          ['mapApp', 'A map app'],
        ]}
        value={useLive(foreground)}
        onChange={(chosen) => foreground.set(chosen)}
      />
      <Choice
        label="Language"
        options={[
          ['en', 'English'],
          ['sv', 'Swedish'],
        ]}
        value={language}
        onChange={(chosen) => phone.language.set(chosen)}
      />
      <Choice
        label="Audio to"
        options={[
          ['speaker', 'Speaker'],
          ['headphones', 'Headphones'],
          ['car', 'Car'],
        ]}
        value={useLive(audioRoute)}
        onChange={(chosen) => audioRoute.set(chosen)}
      />
      <Action icon="microphone" onClick={sayPhrase}>
        Say the voice phrase
      </Action>
      <Hint>
        The phrase is “<span lang={language}>{siriPhrases.full.replace('${applicationName}', appName)}</span>
        ”.
      </Hint>
    </>
  );
}
