export const problemsEn = {
  locationUnasked: {
    title: 'Location is needed',
    body: 'The app compares your position with road data on the phone. The position is never sent.',
  },
  locationDenied: {
    title: 'Location is not allowed',
    body: 'Without it there are no warnings. Allow location for the app in the phone’s settings.',
  },
  locationOff: {
    title: 'Location is switched off',
    body: 'Switch on location in the phone’s settings to get warnings.',
  },
  locationApproximate: {
    title: 'Location is only approximate',
    body: 'The app cannot tell which road you are on. Switch on precise location for it.',
  },
  locationFailed: {
    title: 'Location did not start',
    body: 'The phone refused. Keep the app open while it tries again, and check its location access.',
  },
  gpsLost: {
    title: 'No GPS signal',
    body: 'No warnings until it returns. Give the phone a view of the sky.',
  },
  noVoice: {
    title: 'No voice is installed',
    body: 'Warnings are not spoken. Download a Swedish or English voice.',
  },
  voiceFailed: {
    title: 'The voice is not working',
    body: 'Warnings are not spoken. Check the connection to the car, then test the voice.',
  },
  volumeLow: {
    title: 'The volume is too low',
    body: 'Turn up the media volume, or you will not hear the warnings.',
  },
  updateApp: {
    title: 'Update the app',
    body: 'A source of road data has changed, and this version can no longer read it.',
  },
  noSource: {
    title: 'No road data in this country',
    body: 'The app covers Sweden and mainland Finland. Silence here does not mean a clear road.',
  },
  dataRefused: {
    title: 'Road data unavailable',
    body: 'The provider refused the request. The watch tries again within 15 minutes.',
  },
  dataUnavailable: {
    title: 'Road data unavailable',
    body: 'There is none for this area, so hazards are not spoken. Check your mobile data.',
  },
  dataOutOfDate: {
    title: 'Road data is out of date',
    body: 'New hazards are missed. Check your mobile data.',
  },
  dataIncomplete: {
    title: 'Some road data is missing',
    body: 'Accidents and road conditions are current, but cameras, weather stations or another source are not.',
  },
  voiceFallback: {
    title: 'Warnings are spoken in Swedish',
    body: 'The phone has no English voice. Download one to hear them in English.',
  },
  roadMapDamaged: {
    title: 'The road map is damaged',
    body: 'Hazards on nearby roads are spoken too. Update or reinstall the app.',
  },
  storageTooNew: {
    title: 'Nothing is being saved',
    body: 'Your trips and settings are from a newer version of the app. They are safe, and return when you update.',
  },
  storageFailed: {
    title: 'Saving failed',
    body: 'Warnings are still spoken, but trips and settings may be lost. Free some space on the phone.',
  },
  tripInterrupted: {
    title: 'The last trip was cut short',
    body: 'The phone closed the app while you drove. Let it run without battery restrictions.',
  },
  whileUsing: {
    title: 'Location only “While using”',
    body: 'Auto-start needs “Always”.',
  },
  notificationsUnasked: {
    title: 'Banners need notifications',
    body: 'Allow them to see each warning over your map app. The voice works either way.',
  },
  notificationsDenied: {
    title: 'Notifications are not allowed',
    body: 'No banner shows over your map app. The voice works either way.',
  },
  nothingChosen: {
    title: 'All warnings are switched off',
    body: 'The watch stays silent until you choose at least one kind.',
  },
  remedy: {
    allowLocation: 'Allow location',
    offerAlways: 'Change',
    allowNotifications: 'Allow notifications',
    appSettings: 'Open phone settings',
    locationSettings: 'Open location settings',
    voiceSettings: 'Open voice settings',
    batterySettings: 'Open battery settings',
    update: 'Open the app store',
    testVoice: 'Test voice',
    refresh: 'Try again',
    sources: 'See each source',
    coverage: 'See what is covered',
    chooseWarnings: 'Choose warnings',
  },
  tryingAgain: 'Asking for road data again.',
  stillOffline: 'The phone has no network. Road data is fetched as soon as it is back.',
};
