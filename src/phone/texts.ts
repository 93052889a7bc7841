import type { Language } from '../i18n/language.ts';

const en = {
  /** The full name fits under no icon, and is a mouthful to say to an assistant. */
  appName: 'Road Alert',
  startWatch: 'Start the watch',
  siriPhrases: { full: 'Start the watch in ${applicationName}', short: 'Start ${applicationName}' },
  whileUsingPurpose:
    'Your position is compared with road hazards on this phone, so that you are warned in time. It never leaves the phone: only a wide area is used to fetch road data.',
  alwaysPurpose:
    'With Always, the watch starts by itself when you begin to drive, also when the app is closed. Your position never leaves the phone.',
  armed: { title: 'Armed', body: 'The watch starts by itself when you drive.' },
  watching: { title: 'Watching', body: 'Hazards on the road ahead are spoken.' },
  interrupted: { title: 'The watch was interrupted', body: 'No warnings until you open the app.' },
  channels: { banners: 'Warning banners', notes: 'Start and stop', alerts: 'Watch interrupted' },
};

const sv: typeof en = {
  appName: 'Vägvarnaren',
  startWatch: 'Starta bevakningen',
  siriPhrases: { full: 'Starta bevakningen i ${applicationName}', short: 'Starta ${applicationName}' },
  whileUsingPurpose:
    'Din position jämförs med faror på vägen här i telefonen, så att du varnas i tid. Den lämnar aldrig telefonen: bara ett stort område används för att hämta väginformation.',
  alwaysPurpose:
    'Med Alltid startar bevakningen av sig själv när du börjar köra, även när appen är stängd. Din position lämnar aldrig telefonen.',
  armed: { title: 'Redo', body: 'Bevakningen startar av sig själv när du kör.' },
  watching: { title: 'Bevakar', body: 'Faror på vägen framför dig läses upp.' },
  interrupted: { title: 'Bevakningen har avbrutits', body: 'Inga varningar förrän du öppnar appen.' },
  channels: { banners: 'Varningsnotiser', notes: 'Start och stopp', alerts: 'Avbruten bevakning' },
};

/** What the system shows or listens for on the app's behalf. Plain data, since the native build reads it too. */
export const phoneTexts: Record<Language, typeof en> = { en, sv };
