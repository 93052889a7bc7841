const AndroidImportance = { LOW: 4, HIGH: 6 };
const FALLBACK_CHANNEL = { importance: AndroidImportance.HIGH };

/** `expo-notifications`. All of it outlives the process. */
export class Tray {
  channels = new Map();
  scheduled = new Map();
  showing = new Map();
  history = [];

  constructor(phone) {
    this.phone = phone;
  }

  get texts() {
    return [...this.showing.values()].map(({ text }) => text);
  }

  behaviourOf({ content, trigger }) {
    const muted = content.sound === false;
    if (this.phone.os === 'ios') return { rings: !muted, dropsDown: content.interruptionLevel !== 'passive' };
    const channel = this.channels.get(trigger?.channelId) ?? FALLBACK_CHANNEL;
    const dropsDown = !muted && channel.importance === AndroidImportance.HIGH;
    return { rings: dropsDown && channel.sound !== null, dropsDown };
  }

  showWhatIsDue() {
    for (const [id, request] of this.scheduled) {
      if (request.dueAtMs > Date.now()) continue;
      const shown = { text: request.content.title ?? request.content.body, ...this.behaviourOf(request) };
      this.scheduled.delete(id);
      this.showing.set(id, shown);
      this.history.push(shown);
    }
  }

  exports = {
    AndroidImportance,
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationChannelAsync: async (id, channel) =>
      void (this.channels.has(id) || this.channels.set(id, channel)),
    scheduleNotificationAsync: async (request) => {
      if (this.phone.access.notifications !== 'granted') throw new Error('Notifications are not allowed.');
      const dueAtMs = Date.now() + (request.trigger?.seconds ?? 0) * 1000;
      this.scheduled.set(request.identifier, { ...request, dueAtMs });
      this.showWhatIsDue();
    },
    cancelScheduledNotificationAsync: async (id) => void this.scheduled.delete(id),
    dismissNotificationAsync: async (id) => void this.showing.delete(id),
    dismissAllNotificationsAsync: async () => this.showing.clear(),
  };
}
