const PHRASE_MS = 2500;
const BLUETOOTH_WAKE_MS = 700;
const BLUETOOTH_LAG_MS = 300;

/** What the driver hears. An ellipsis marks what Bluetooth clipped. */
export class Audio {
  route = 'speaker';
  volume = 0.8;
  inCall = false;
  /** How many more times the system refuses to end the session. */
  busyReleases = 0;
  chimeBroken = false;
  ducked = false;
  dips = 0;
  chimes = 0;
  played = [];
  phrase = null;
  linkOpenAtMs = Infinity;

  constructor(phone) {
    this.phone = phone;
  }

  get heard() {
    return this.played.map(({ text }) => text);
  }

  /** Android refuses audio to a background app without a service. */
  get allowed() {
    const { os, appState, gps } = this.phone;
    return !this.inCall && (os === 'ios' || appState === 'active' || gps.service !== null);
  }

  processDied() {
    Object.assign(this, { ducked: false, phrase: null, linkOpenAtMs: Infinity });
  }

  /** The phrase that is cut off gets no callback. */
  beginCall() {
    this.inCall = true;
    this.phrase = null;
    if (this.ducked) this.phone.events.emit('onAudioLost');
  }

  sound(utterance, onEnd) {
    const clipped = this.route === 'car' && Date.now() < this.linkOpenAtMs;
    const phrase = (this.phrase = { ...utterance, text: `${clipped ? '…' : ''}${utterance.text}` });
    this.phone.after(PHRASE_MS, () => {
      if (this.phrase !== phrase) return;
      this.phrase = null;
      // Without the session or the focus, an engine reports a phrase as done that nobody heard.
      if (this.ducked && this.allowed) this.played.push({ ...phrase, endedAtMs: Date.now() });
      onEnd();
    });
  }

  exports = {
    addListener: (name, listener) => this.phone.events.on(name, listener),
    audioOutput: async () => ({ route: this.route, volume: this.volume }),
    takeAudio: async () => {
      if (!this.allowed) return false;
      if (!this.ducked) this.dips++;
      return (this.ducked = true);
    },
    releaseAudio: async () => {
      if (this.busyReleases-- > 0) return false;
      const last = this.played.at(-1);
      if (this.route === 'car' && Date.now() - last?.endedAtMs < BLUETOOTH_LAG_MS) last.text += '…';
      this.ducked = false;
      this.linkOpenAtMs = Infinity;
      return true;
    },
    playSound: async (fileUri) => {
      if (this.chimeBroken || fileUri !== 'file:///chime.wav') throw new Error('The sound cannot be played.');
      this.chimes++;
      if (this.ducked) this.linkOpenAtMs = Date.now() + BLUETOOTH_WAKE_MS;
    },
  };
}
