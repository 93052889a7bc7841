export const voice = (languageTag, more = {}) => ({
  id: `${languageTag}-local`,
  languageTag,
  installed: true,
  needsNetwork: false,
  ...more,
});

/** The system's speech engine, as the local module shows it on Android and `expo-speech` on iOS. */
export class SpeechEngine {
  voices = [voice('de-DE'), voice('en-US'), voice('en-GB'), voice('sv-SE')];
  /** Each holds until the engine is reset. */
  fault = null;
  bound = false;
  /** iOS queues new phrases behind this one until it ends or is stopped. */
  unfinished = null;

  constructor(phone) {
    this.phone = phone;
  }

  processDied() {
    Object.assign(this, { fault: null, bound: false, unfinished: null });
  }

  begin(utterance, onDone) {
    if (this.unfinished) return;
    this.unfinished = onDone;
    if (this.fault === 'neverReports') return;
    this.phone.audio.sound(utterance, () => {
      this.unfinished = null;
      onDone();
    });
  }

  reset() {
    this.phone.audio.phrase = null;
    this.processDied();
  }

  androidExports = {
    voices: async () => {
      this.bound = this.fault !== 'disconnected';
      if (this.bound) return this.voices;
      this.reset();
      throw new Error('The speech engine has disconnected.');
    },
    speak: async (text, voiceId, volume) => {
      const chosen = this.voices.find(({ id }) => id === voiceId);
      if (!this.bound || !chosen || this.fault === 'fails') return 'failed';
      return new Promise((resolve) => this.begin({ text, voice: chosen, volume }, () => resolve('done')));
    },
    shutDownSpeech: async () => this.reset(),
  };

  iosExports = {
    getAvailableVoicesAsync: async () =>
      this.voices.map(({ id, languageTag }) => ({ identifier: id, language: languageTag })),
    speak: (text, { language, volume, onDone }) => {
      const chosen = this.voices.find(({ languageTag }) => languageTag === language) ?? this.voices[0];
      this.begin({ text, voice: chosen, volume }, onDone);
    },
    stop: async () => {
      // At its worst, iOS reports a stopped phrase as finished.
      this.unfinished?.();
      this.reset();
    },
  };
}
