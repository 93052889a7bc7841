import { Mutex } from 'es-toolkit';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationContentInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Banner } from '../watch/device.ts';
import { language } from './app-state.ts';
import { phoneTexts } from './texts.ts';

const NOTE_ID = 'note';
const ALERT_ID = 'interruption';

/** Android fixes a channel's sound and importance when it is made, so a change needs a new id. */
const KINDS = {
  banners: { channelId: 'banners-1', dropsDown: true, silent: true },
  notes: { channelId: 'notes-1', dropsDown: false, silent: true },
  alerts: { channelId: 'alerts-1', dropsDown: true, silent: false },
};
type Kind = keyof typeof KINDS;

/** Without its channel, a notification would go to a default one that rings and vibrates. */
async function makeChannel(kind: Kind): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { channelId, dropsDown, silent } = KINDS[kind];
  await setNotificationChannelAsync(channelId, {
    name: phoneTexts[language.get()].channels[kind],
    importance: dropsDown ? AndroidImportance.HIGH : AndroidImportance.LOW,
    enableVibrate: false,
    showBadge: false,
    ...(silent && { sound: null }),
  });
}

async function post(
  kind: Kind,
  identifier: string,
  text: { title?: string; body: string },
  afterS?: number,
): Promise<void> {
  const { channelId, dropsDown, silent } = KINDS[kind];
  // iOS plays a sound unless told not to. On Android, `sound: false` would also stop the drop-down.
  const content: NotificationContentInput =
    Platform.OS === 'ios'
      ? { ...text, sound: !silent, interruptionLevel: dropsDown ? 'timeSensitive' : 'passive' }
      : text;
  const trigger: NotificationTriggerInput = afterS
    ? { channelId, type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: afterS }
    : { channelId };
  await makeChannel(kind);
  await scheduleNotificationAsync({ identifier, content, trigger });
}

/** Every local notification of the app. */
export class Notifier implements Banner {
  private readonly mutex = new Mutex();

  /** Takes down what an earlier process left. Android asks for permission only once a channel exists. */
  prepare(): Promise<void> {
    return this.inTurn(() => Promise.all([dismissAllNotificationsAsync(), makeChannel('banners')]));
  }

  show(id: string, body: string): Promise<void> {
    return this.inTurn(() => post('banners', id, { body }));
  }

  dismiss(id: string): Promise<void> {
    return this.inTurn(() => dismissNotificationAsync(id));
  }

  leaveNote(body: string): Promise<void> {
    return this.inTurn(() => post('notes', NOTE_ID, { body }));
  }

  clearNote(): Promise<void> {
    return this.dismiss(NOTE_ID);
  }

  /** Replaces the alert that is waiting or showing. Null only withdraws it. */
  setInterruptionAlert(afterS: number | null): Promise<void> {
    return this.inTurn(async () => {
      await dismissNotificationAsync(ALERT_ID);
      if (afterS === null) await cancelScheduledNotificationAsync(ALERT_ID);
      else await post('alerts', ALERT_ID, phoneTexts[language.get()].interrupted, afterS);
    });
  }

  /** A removal that overtook its notification would leave it standing. */
  private async inTurn(call: () => Promise<unknown>): Promise<void> {
    await this.mutex.acquire();
    try {
      await call();
    } finally {
      this.mutex.release();
    }
  }
}
