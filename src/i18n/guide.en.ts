/** The pages that explain the app. */
export const guideEn = {
  onboarding: {
    step: 'Step {{step}} of {{steps}}',
    next: 'Continue',
    done: 'Get started',
    welcome: {
      title: 'Hear what lies ahead',
      body: 'A voice warns you of ice, accidents, animals and speed cameras on your own road.',
      handsFree: 'Start the watch, lock the phone and drive.',
      private: 'Free, with no account, ads or tracking.',
    },
    permissions: {
      whileUsing: {
        name: 'Location',
        purpose: 'Needed for warnings',
        title: 'Which road are you on?',
        body: 'The app needs your precise location to know what lies ahead. Your position stays on the phone. Choose “While using” when the phone asks.',
        allow: 'Allow location',
      },
      always: {
        name: 'Location “Always”',
        purpose: 'Optional, for auto-start',
        title: 'Start without a tap?',
        // Google Play requires these facts before the phone asks for location in the background.
        body: 'This app uses your location to notice that you are driving and start the watch, even when the app is closed or not in use. Your position stays on the phone.',
        allow: 'Allow “Always”',
      },
      notifications: {
        name: 'Notifications',
        purpose: 'Optional, for banners',
        title: 'See warnings too?',
        body: 'When your map app is in front, a short banner shows what the voice said.',
        allow: 'Allow notifications',
      },
      ready: { title: 'Ready to drive', body: 'You can change these choices at any time.' },
      withoutLocation: {
        title: 'No warnings yet',
        body: 'The watch cannot start without your location. You can allow it later from Home.',
      },
      allowed: 'Allowed',
      decline: 'Not now',
    },
    limits: {
      title: 'Keep your eyes on the road',
      body: 'Warnings come only from measuring stations and reports. Roads between stations are not monitored.',
      silence: 'Silence means that nothing is reported, not that the road is safe.',
      told: 'If road data or GPS is lost, the voice tells you.',
      where: 'Covers Sweden and mainland Finland.',
    },
  },
  privacy: {
    title: 'Privacy',
    link: 'What is stored and what was sent',
    promise: 'Your position never leaves the phone',
    promiseBody:
      'Road data is asked for by a box over 200 km across, rounded to half a degree. A request tells nothing more exact about where you are. Trafikverket also gets the app’s key and ids from its own earlier replies about that box. As with any request, the receiver sees your internet address.',
    stored: 'Stored on this phone',
    storedIntro:
      'A trip keeps its times, distance and warnings, but no route. Nothing goes to cloud backups.',
    counts: {
      trips: 'Trips',
      spokenWarnings: 'Spoken warnings',
      missedReports: 'Missed hazards',
      stationNotes: 'Station notes for Beta-test',
      hazards: 'Downloaded hazards',
      stations: 'Downloaded station readings',
    },

    sentTo: 'Requests go to {{host}}',
    subject: {
      situations: 'Accidents and obstacles',
      roadConditions: 'Road conditions',
      weather: 'Road weather',
      weatherWarnings: 'Weather warnings',
      cameras: 'Speed cameras',
    },
    neverAsked: 'Never asked',
    dataAge: 'Data {{updated}}',
    lastRequest: 'Last request: {{when}}',
    box: 'Box sent: {{south}}° to {{north}}° N, {{west}}° to {{east}}° E',
    noBox: 'No place was sent',
    error: {
      unreachable: 'Could not be reached',
      slow: 'Took too long to answer',
      refused: 'Refused the request',
      retired: 'No longer serves this version: update the app',
      unreadable: 'The reply could not be read',
      tooLarge: 'The reply was too large',
      cutOff: 'The reply was cut off',
    },
    feedback: 'Feedback sent',
    feedbackIntro: 'Answers go to {{host}}, and only when you tap Send.',
    noFeedback: 'Nothing is listed as sent.',
    clearFeedback: 'Clear this list',
    clearQuestion: 'Clear the list?',
    clearBody: 'This deletes the phone’s record of what was sent. It does not take the feedback back.',
    skipped: 'Skipped records',
    skippedIntro: 'Records from the sources that could not be read. This log stays on the phone.',
    noSkipped: 'No record has been skipped.',
    showMore: 'Show more ({{left, number}} left)',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'Free, with no account, ads or tracking.',
    independence: 'Independent of the authorities',
    independenceBody:
      'The app uses open data. It is not made, checked or endorsed by Trafikverket, SMHI, Fintraffic or any other authority. Road signs and your own judgement come first.',
    limitsTitle: 'What it cannot know',
    limits: [
      {
        title: 'Only stations and reports',
        body: 'Roads between measuring stations are not monitored. Silence means that nothing is reported, not that the road is safe.',
      },
      { title: 'Sweden and mainland Finland', body: 'Elsewhere the app tells you that it has no road data.' },
      {
        title: 'Fixed cameras in Sweden only',
        body: 'Finnish cameras and mobile speed checks are not covered.',
      },
      {
        title: 'Bridges are an assumption',
        body: 'A bridge is assumed to be 2 °C colder than the road at the nearest station within 15 km. Nothing is measured on it.',
      },
      {
        title: 'Small roads',
        body: 'Off the app’s map, it warns of whatever lies in your direction of travel, which may be on another road.',
      },
    ],
    sources: 'Sources',
    source: {
      trafikverket:
        'Accidents, animals, road conditions, road weather and speed cameras in Sweden. The app selects and rewords them.',
      smhi: 'Weather warnings in Sweden. The app selects those about roads, and shows their text unedited.',
      fintraffic:
        'Traffic messages and road weather in Finland. The data is modified: the app selects and rewords it.',
      openStreetMap: 'Roads and bridges, simplified and stored in the app.',
    },
    credit: {
      trafikverket: 'Source: Trafikverket, licence CC0 1.0',
      smhi: 'Source: SMHI, licence CC BY 4.0 SE',
      fintraffic: 'Source: Fintraffic / digitraffic.fi, license CC 4.0 BY',
      openStreetMap:
        '© OpenStreetMap contributors. The data is available under the Open Database License (ODbL).',
    },
    website: 'Website',
    licence: 'Licence',
    typeface: 'Set in Overpass (SIL Open Font License), with Material Design Icons (Apache License 2.0).',
  },
};
