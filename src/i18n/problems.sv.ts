import type { problemsEn } from './problems.en.ts';

export const problemsSv: typeof problemsEn = {
  locationUnasked: {
    title: 'Appen behöver din plats',
    body: 'Din position jämförs med väginformationen i telefonen. Positionen skickas aldrig.',
  },
  locationDenied: {
    title: 'Platsåtkomst saknas',
    body: 'Utan den blir det inga varningar. Tillåt plats för appen i telefonens inställningar.',
  },
  locationOff: {
    title: 'Platstjänster är avstängda',
    body: 'Slå på plats i telefonens inställningar för att få varningar.',
  },
  locationApproximate: {
    title: 'Platsen är bara ungefärlig',
    body: 'Appen kan inte avgöra vilken väg du kör på. Slå på exakt plats för den.',
  },
  locationFailed: {
    title: 'Platstjänsten startade inte',
    body: 'Telefonen sa nej. Ha appen öppen medan den försöker igen, och se över platsåtkomsten.',
  },
  gpsLost: {
    title: 'Ingen GPS-signal',
    body: 'Inga varningar förrän den är tillbaka. Ge telefonen fri sikt mot himlen.',
  },
  noVoice: {
    title: 'Ingen röst är installerad',
    body: 'Varningarna läses inte upp. Hämta en svensk eller engelsk röst.',
  },
  voiceFailed: {
    title: 'Rösten fungerar inte',
    body: 'Varningarna läses inte upp. Se över anslutningen till bilen och testa sedan rösten.',
  },
  volumeLow: { title: 'Volymen är för låg', body: 'Höj medievolymen, annars hör du inte varningarna.' },
  updateApp: {
    title: 'Uppdatera appen',
    body: 'En källa till väginformation har ändrats, och den här versionen kan inte längre läsa den.',
  },
  noSource: {
    title: 'Ingen väginformation i det här landet',
    body: 'Appen täcker Sverige och Finlands fastland. Här betyder tystnad inte fri väg.',
  },
  dataRefused: {
    title: 'Väginformation saknas',
    body: 'Källan avvisade förfrågan. Bevakningen försöker igen inom 15 minuter.',
  },
  dataUnavailable: {
    title: 'Väginformation saknas',
    body: 'Det finns ingen för det här området, så faror läses inte upp. Kontrollera din mobildata.',
  },
  dataOutOfDate: { title: 'Inaktuell väginformation', body: 'Nya faror missas. Kontrollera din mobildata.' },
  dataIncomplete: {
    title: 'En del väginformation saknas',
    body: 'Olyckor och väglag är aktuella, men kamerorna, väderstationerna eller någon annan källa är det inte.',
  },
  voiceFallback: {
    title: 'Varningarna läses upp på engelska',
    body: 'Telefonen har ingen svensk röst. Hämta en för att höra dem på svenska.',
  },
  roadMapDamaged: {
    title: 'Vägkartan är skadad',
    body: 'Även faror på vägar intill läses upp. Uppdatera eller installera om appen.',
  },
  storageTooNew: {
    title: 'Inget sparas',
    body: 'Dina resor och inställningar kommer från en nyare version av appen. De finns kvar och visas igen när du uppdaterar.',
  },
  storageFailed: {
    title: 'Det gick inte att spara',
    body: 'Varningarna läses upp, men resor och inställningar kan gå förlorade. Frigör utrymme på telefonen.',
  },
  tripInterrupted: {
    title: 'Förra resan avbröts',
    body: 'Telefonen stängde appen medan du körde. Låt den köras utan batteribegränsning.',
  },
  whileUsing: {
    title: 'Plats bara när appen används',
    body: 'Autostart kräver ”Alltid”.',
  },
  notificationsUnasked: {
    title: 'Notiser behöver tillåtas',
    body: 'Tillåt dem för att se varje varning ovanpå kartappen. Rösten fungerar ändå.',
  },
  notificationsDenied: {
    title: 'Notiser är inte tillåtna',
    body: 'Inga varningar visas ovanpå kartappen. Rösten fungerar ändå.',
  },
  nothingChosen: {
    title: 'Alla varningar är avstängda',
    body: 'Bevakningen är tyst tills du väljer minst en sort.',
  },
  remedy: {
    allowLocation: 'Tillåt plats',
    offerAlways: 'Ändra',
    allowNotifications: 'Tillåt notiser',
    appSettings: 'Öppna telefonens inställningar',
    locationSettings: 'Öppna inställningar för plats',
    voiceSettings: 'Öppna inställningar för röst',
    batterySettings: 'Öppna inställningar för batteri',
    update: 'Öppna appbutiken',
    testVoice: 'Testa rösten',
    refresh: 'Försök igen',
    sources: 'Visa varje källa',
    coverage: 'Se vad som täcks',
    chooseWarnings: 'Välj varningar',
  },
  tryingAgain: 'Hämtar väginformation igen.',
  stillOffline: 'Telefonen saknar nätverk. Väginformationen hämtas så snart det är tillbaka.',
};
