import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
// React Native's own fetch settles through a timer, so it would hang on a locked Android phone.
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { createHttpFeedbackSender } from './src/feedback/http-sender.ts';
import { android } from './src/phone/android/android.ts';
import { buildSettings } from './src/phone/build.ts';
import { openDevice } from './src/phone/device.ts';
import { loadRoadPack, openSqlite } from './src/phone/files.ts';
import { ios } from './src/phone/ios/ios.ts';
import { alertIfInterrupted } from './src/phone/interruption-alert.ts';
import type { System } from './src/phone/system.ts';
import { startOnRequest } from './src/phone/voice-start.ts';
import { App } from './src/root.tsx';
import { launchServices, type Services } from './src/services.ts';
import { createSources } from './src/sources/create-sources.ts';

async function launch(system: System): Promise<Services> {
  const { TRAFIKVERKET_KEY, TRAFIKVERKET_URL, FEEDBACK_URL } = buildSettings;
  const device = await openDevice(system);
  const services = await launchServices({
    device,
    // Only a debug build can lack the key. Trafikverket then refuses it, and the app says so.
    sources: createSources({
      fetch,
      trafikverketKey: TRAFIKVERKET_KEY ?? '',
      trafikverketUrl: TRAFIKVERKET_URL,
    }),
    openSqlite,
    loadRoadPack,
    feedbackSender: FEEDBACK_URL ? createHttpFeedbackSender({ url: FEEDBACK_URL, fetch }) : null,
    newUuid: randomUUID,
  });
  alertIfInterrupted(services, device.banner);
  startOnRequest(services, system.createStartRequests());
  return services;
}

// Outside React: when iOS wakes the app for a drive, no screen is ever mounted.
const services = launch(Platform.OS === 'ios' ? ios : android);

registerRootComponent(() => <App services={services} />);
