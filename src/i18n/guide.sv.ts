import { guideEn } from './guide.en.ts';

export const guideSv: typeof guideEn = {
  onboarding: {
    step: 'Steg {{step}} av {{steps}}',
    next: 'Fortsätt',
    done: 'Kom igång',
    welcome: {
      title: 'Hör vad som väntar',
      body: 'En röst varnar för halka, olyckor, djur och fartkameror på just din väg.',
      handsFree: 'Starta bevakningen, lås telefonen och kör.',
      private: 'Gratis, utan konto, reklam eller spårning.',
    },
    permissions: {
      whileUsing: {
        name: 'Plats',
        purpose: 'Krävs för varningar',
        title: 'Vilken väg kör du på?',
        body: 'Appen behöver din exakta plats för att veta vad som finns längre fram. Din position stannar i telefonen. Tillåt plats när appen används.',
        allow: 'Tillåt plats',
      },
      always: {
        name: 'Plats ”Alltid”',
        purpose: 'Valfritt, för autostart',
        title: 'Starta utan att trycka?',
        body: 'Appen använder din plats för att märka att du kör och starta bevakningen, även när appen är stängd eller inte används. Din position stannar i telefonen.',
        allow: 'Tillåt ”Alltid”',
      },
      notifications: {
        name: 'Notiser',
        purpose: 'Valfritt, för varningar i text',
        title: 'Vill du se varningarna också?',
        body: 'När kartappen är framme visar en kort notis vad rösten sa.',
        allow: 'Tillåt notiser',
      },
      ready: { title: 'Klart att köra', body: 'Du kan ändra dina val när du vill.' },
      withoutLocation: {
        title: 'Inga varningar än',
        body: 'Bevakningen kan inte starta utan din plats. Du kan tillåta den senare på startsidan.',
      },
      allowed: 'Tillåtet',
      decline: 'Inte nu',
    },
    limits: {
      title: 'Håll ögonen på vägen',
      body: 'Varningarna bygger bara på mätstationer och rapporter. Vägen mellan stationerna övervakas inte.',
      silence: 'Tystnad betyder att inget är rapporterat, inte att vägen är säker.',
      told: 'Rösten säger till om väginformation eller GPS försvinner.',
      where: 'Täcker Sverige och Finlands fastland.',
    },
  },
  privacy: {
    title: 'Integritet',
    link: 'Vad som sparas och vad som har skickats',
    promise: 'Din position lämnar aldrig telefonen',
    promiseBody:
      'Väginformation hämtas för en ruta som är över 20 mil bred, avrundad till halva grader. Ett anrop säger inget mer exakt om var du är. Trafikverket får också appens nyckel och id:n ur sina egna tidigare svar om rutan. Som vid alla anrop ser mottagaren din internetadress.',
    stored: 'Sparat i telefonen',
    storedIntro:
      'En resa sparar tider, sträcka och varningar, men ingen rutt. Inget säkerhetskopieras till molnet.',
    counts: {
      trips: 'Resor',
      spokenWarnings: 'Upplästa varningar',
      missedReports: 'Missade faror',
      stationNotes: 'Noterade stationer för Betatest',
      hazards: 'Hämtade faror',
      stations: 'Hämtade mätvärden',
    },

    sentTo: 'Anropen går till {{host}}',
    subject: {
      situations: 'Olyckor och hinder',
      roadConditions: 'Väglag',
      weather: 'Vägväder',
      weatherWarnings: 'Vädervarningar',
      cameras: 'Fartkameror',
    },
    neverAsked: 'Inga anrop',
    dataAge: 'Information {{updated}}',
    lastRequest: 'Senaste anrop: {{when}}',
    box: 'Skickad ruta: {{south}}° till {{north}}° N, {{west}}° till {{east}}° Ö',
    noBox: 'Ingen plats skickades',
    error: {
      unreachable: 'Gick inte att nå',
      slow: 'Svarade för långsamt',
      refused: 'Avvisade anropet',
      retired: 'Stöder inte längre den här versionen: uppdatera appen',
      unreadable: 'Svaret gick inte att läsa',
      tooLarge: 'Svaret var för stort',
      cutOff: 'Svaret var ofullständigt',
    },
    feedback: 'Skickad återkoppling',
    feedbackIntro: 'Svaren går till {{host}}, och bara när du trycker på Skicka.',
    noFeedback: 'Inget är listat som skickat.',
    clearFeedback: 'Rensa listan',
    clearQuestion: 'Rensa listan?',
    clearBody: 'Telefonens lista över det som har skickats raderas. Återkopplingen tas inte tillbaka.',
    skipped: 'Överhoppade poster',
    skippedIntro: 'Poster från källorna som inte gick att läsa. Loggen stannar i telefonen.',
    noSkipped: 'Ingen post har hoppats över.',
    showMore: 'Visa fler ({{left, number}} kvar)',
  },
  about: {
    title: 'Om appen',
    version: 'Version {{version}}',
    tagline: 'Gratis, utan konto, reklam eller spårning.',
    independence: 'Fristående från myndigheterna',
    independenceBody:
      'Appen använder öppna data. Den är inte gjord, granskad eller godkänd av Trafikverket, SMHI, Fintraffic eller någon annan myndighet. Vägmärken och ditt eget omdöme går först.',
    limitsTitle: 'Vad appen inte kan veta',
    limits: [
      {
        title: 'Bara stationer och rapporter',
        body: 'Vägen mellan mätstationerna övervakas inte. Tystnad betyder att inget är rapporterat, inte att vägen är säker.',
      },
      {
        title: 'Sverige och Finlands fastland',
        body: 'På andra håll säger appen till att väginformation saknas.',
      },
      {
        title: 'Bara fasta kameror i Sverige',
        body: 'Finska kameror och mobila hastighetskontroller ingår inte.',
      },
      {
        title: 'Broar bygger på ett antagande',
        body: 'En bro antas vara 2 °C kallare än vägen vid närmaste station inom 15 km. Inget mäts på själva bron.',
      },
      {
        title: 'Små vägar',
        body: 'Utanför appens karta varnar den för allt i din färdriktning, även sådant som kan ligga på en annan väg.',
      },
    ],
    sources: 'Källor',
    source: {
      trafikverket:
        'Olyckor, djur, väglag, vägväder och fartkameror i Sverige. Appen gör ett urval och formulerar om det.',
      smhi: 'Vädervarningar i Sverige. Appen väljer ut dem som rör vägar och visar texten oförändrad.',
      fintraffic:
        'Trafikmeddelanden och vägväder i Finland. Informationen är bearbetad: appen gör ett urval och formulerar om det.',
      openStreetMap: 'Vägar och broar, förenklade och lagrade i appen.',
    },
    credit: {
      trafikverket: 'Källa: Trafikverket, licens CC0 1.0',
      smhi: 'Källa: SMHI, licens CC BY 4.0 SE',
      // Fintraffic prescribes these very words.
      fintraffic: guideEn.about.credit.fintraffic,
      openStreetMap:
        '© OpenStreetMaps bidragsgivare. Informationen är tillgänglig under Open Database License (ODbL).',
    },
    website: 'Webbplats',
    licence: 'Licens',
    typeface:
      'Typsnittet är Overpass (SIL Open Font License) och ikonerna Material Design Icons (Apache License 2.0).',
  },
};
