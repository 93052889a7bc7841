import type { speechEn } from './speech.en.ts';

export const speechSv: typeof speechEn = {
  hazard: {
    accident: { reported: 'Olycka', risk: 'Möjlig olycka' },
    slippery: { reported: 'Halt väglag', risk: 'Risk för halka' },
    animal: { reported: 'Djur på vägen', risk: 'Risk för djur på vägen' },
    freezeRisk: { reported: 'Frysrisk', risk: 'Frysrisk' },
    camera: { reported: 'Fartkamera', risk: 'Möjlig fartkamera' },
  },
  atStation: 'Frysrisk vid {{station}}',
  onBridge: 'Frysrisk på en bro',
  official: '{{issuer}}: {{label}}',
  here: '{{what}} här.',
  inMetres: '{{what}} om {{metres}} meter.',
  // Spelt out, because a voice may read the digit as "ett".
  inOneKilometre: '{{what}} om en kilometer.',
  inKilometres: '{{what}} om {{kilometres, number}} kilometer.',
  notice: {
    started: 'Bevakningen har startat.',
    resumed: 'Bevakningen avbröts men är igång igen.',
    stopped: 'Bevakningen är avslutad.',
    cannotStart: 'Bevakningen kan inte starta utan din exakta plats.',
    outOfDate: 'Väginformationen är inaktuell.',
    dataUnavailable: 'Väginformation saknas.',
    dataIncomplete: 'En del väginformation saknas.',
    updateApp: 'Uppdatera appen för att få all väginformation.',
    dataBack: 'Väginformationen är tillbaka.',
    gpsLost: 'Ingen GPS-signal. Inga varningar förrän den är tillbaka.',
    gpsBack: 'GPS-signalen är tillbaka.',
    locationLost: 'Appen kommer inte åt din plats. Inga varningar förrän det är åtgärdat.',
    voiceTest: 'Så här kommer varningarna att låta.',
  },
  inaudible: {
    noVoice: 'Ingen röst är installerad, så varningarna läses inte upp.',
    voiceFailed: 'Rösten fungerar inte, så varningarna läses inte upp.',
    volumeLow: 'Volymen är för låg för att varningarna ska höras.',
  },
};
