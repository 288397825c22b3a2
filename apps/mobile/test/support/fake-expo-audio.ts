// A fake of expo-audio on a phone, after its Kotlin and Swift source: what each platform reports, what
// it does by itself on a call or an unplugged headset, and what it forbids while locked. It shows
// that our side handles that reading of the source, not that a phone behaves so.

const RECORDING_SECONDS = 3600;

class FakePlayer {
  uri: string | null = null;
  loop = false;
  volume = 1;
  isLoaded = false;
  position = 0;
  lockScreen: { title: string; artist: string; isLiveStream: boolean } | null = null;
  /** The system paused it, and will start it again. */
  interrupted = false;
  wantsToPlay = false;
  starved = false;
  failed = false;
  private ended = false;
  private isStopping = false;
  private isReleased = false;
  private sinceTick = 0;
  private listener: ((status: unknown) => void) | null = null;

  constructor(private readonly tickSeconds: number) {}

  get isStream() {
    return !!this.uri && !/^(file|blob):/.test(this.uri);
  }

  get duration() {
    return this.isLoaded ? phone.durationOf(this.uri!) : 0;
  }

  get playing() {
    return this.wantsToPlay && this.isLoaded && !this.starved && !this.ended && phone.mayPlay();
  }

  get paused() {
    return phone.os === 'android' ? !this.playing : !this.wantsToPlay;
  }

  get currentStatus() {
    const short = this.starved || !this.isLoaded;
    const androidState = this.failed
      ? 'idle'
      : this.ended
        ? 'ended'
        : short
          ? 'buffering'
          : 'ready';
    const iosWaiting = phone.os === 'ios' && this.wantsToPlay && short;
    const androidStalled = phone.os === 'android' && this.wantsToPlay && this.starved;
    return {
      currentTime: this.position,
      duration: this.duration,
      loop: this.loop,
      isLoaded: this.isLoaded && !(phone.os === 'android' && short),
      playbackState: phone.os === 'android' ? androidState : 'readyToPlay',
      timeControlStatus:
        this.playing || androidStalled
          ? 'playing'
          : iosWaiting
            ? 'waitingToPlayAtSpecifiedRate'
            : 'paused',
    };
  }

  emit(extra = {}) {
    const status = { ...this.currentStatus, ...extra };
    void Promise.resolve().then(() => this.listener?.(status));
  }

  addListener(_event: string, listener: (status: unknown) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  replace({ uri }: { uri: string }) {
    this.checkOpen();
    Object.assign(this, { uri, position: 0, isLoaded: false, ended: false, failed: false });
    this.starved = this.isStopping = false;
    void Promise.resolve().then(() => {
      if (uri !== this.uri) return;
      if (phone.unplayable(uri) || (this.isStream && !phone.online)) return this.fail();
      this.isLoaded = true;
      this.emit();
    });
  }

  fail() {
    Object.assign(this, { failed: true, isLoaded: false });
    this.emit({ error: 'Source error' });
  }

  play() {
    this.checkOpen();
    if (phone.os === 'ios' && !phone.locked) phone.playsWhileLocked = true;
    if (phone.inCall && phone.os === 'android') this.interrupted = true;
    else this.setWantsToPlay(true);
  }

  pause() {
    this.checkOpen();
    if (phone.os === 'android') this.interrupted = false;
    this.setWantsToPlay(false);
  }

  setWantsToPlay(wants: boolean) {
    if (wants === this.wantsToPlay) return;
    this.wantsToPlay = wants;
    this.emit();
  }

  async seekTo(position: number) {
    if (!this.isLoaded && phone.os === 'ios') throw new Error('Not ready to seek');
    this.position = position;
    this.emit();
  }

  setActiveForLockScreen(_active: boolean, metadata: object, options: object) {
    // Android starts its foreground service again for each new owner, which it refuses while locked.
    if (phone.os === 'android' && !this.lockScreen) phone.playsWhileLocked = !phone.locked;
    for (const player of phone.players) player.lockScreen = null;
    this.lockScreen = options as FakePlayer['lockScreen'];
    this.updateLockScreenMetadata(metadata);
    phone.lockScreenClaims += 1;
  }

  updateLockScreenMetadata(metadata: { artworkUrl?: string }) {
    this.checkOpen();
    // iOS would ask again at every status for one that fails to load.
    if (metadata.artworkUrl && !metadata.artworkUrl.startsWith('file://')) {
      throw new Error('A lock-screen cover must be a file.');
    }
    this.lockScreen &&= { ...this.lockScreen, ...metadata };
  }

  clearLockScreenControls() {
    if (phone.os === 'android' && this.lockScreen) phone.playsWhileLocked = false;
    this.lockScreen = null;
  }

  remove() {
    this.clearLockScreenControls();
    phone.players = phone.players.filter((player) => player !== this);
    if (phone.players.length === 0) phone.playsWhileLocked = false;
  }

  release() {
    this.isReleased = true;
  }

  private checkOpen() {
    if (this.isReleased) throw new Error('This player was released.');
  }

  advance(seconds: number) {
    if (!this.playing) return;
    this.position += seconds;
    if (this.position < this.duration || this.loop) {
      this.position %= this.duration;
      this.sinceTick += seconds;
      if (this.sinceTick < this.tickSeconds) return;
      this.sinceTick = 0;
      return this.emit();
    }
    this.position = this.duration;
    const isAnnounced = this.isStopping;
    this.isStopping = phone.announcesEndEarly && !isAnnounced;
    if (!this.isStopping) {
      this.ended = true;
      if (phone.os === 'ios') this.setWantsToPlay(false);
    }
    if (!isAnnounced) this.emit({ didJustFinish: true });
  }
}

function freshPhone() {
  return {
    os: 'android' as 'android' | 'ios',
    players: [] as FakePlayer[],
    mode: null as object | null,
    inCall: false,
    online: true,
    locked: false,
    /** Android's foreground service is up, or iOS's audio session is active. */
    playsWhileLocked: false,
    lockScreenClaims: 0,
    /** iOS may announce a recording's end while it still counts as playing, and stop after. */
    announcesEndEarly: false,
    durationOf: (_uri: string) => RECORDING_SECONDS,
    unplayable: (_uri: string) => false,
  };
}

export const phone = {
  ...freshPhone(),
  reset: (changes: Partial<ReturnType<typeof freshPhone>> = {}) =>
    void Object.assign(phone, freshPhone(), changes),

  mayPlay: () => !phone.locked || phone.playsWhileLocked,
  audible: () => phone.players.filter((player) => player.playing && player.volume > 0),
  lockScreenOwner: () => phone.players.find((player) => player.lockScreen),

  /** Streams run dry without a network, and go on by themselves when it returns. */
  setOnline(online: boolean) {
    phone.online = online;
    for (const player of phone.players.filter((each) => each.isStream && !each.failed)) {
      player.starved = !online;
      player.emit();
    }
  },
  startCall() {
    phone.inCall = true;
    for (const player of phone.players.filter((each) => each.playing)) {
      player.interrupted = true;
      player.setWantsToPlay(false);
    }
  },
  endCall() {
    phone.inCall = false;
    for (const player of phone.players.filter((each) => each.interrupted)) {
      player.interrupted = false;
      player.setWantsToPlay(true);
    }
  },
  /** iOS pauses only what is sounding, and so misses a player that is buffering. */
  unplugHeadphones() {
    for (const player of phone.players) {
      if (phone.os === 'android' || player.playing) player.setWantsToPlay(false);
    }
  },
  pressOnLockScreen: (button: 'play' | 'pause') =>
    phone.lockScreenOwner()?.setWantsToPlay(button === 'play'),
};

/** What the app imports from expo-audio. */
export const expoAudio = {
  createAudioPlayer(_source: null, { updateInterval }: { updateInterval: number }) {
    const player = new FakePlayer(updateInterval / 1000);
    phone.players.push(player);
    return player;
  },
  setAudioModeAsync: async (mode: object) => void (phone.mode = mode),
};
