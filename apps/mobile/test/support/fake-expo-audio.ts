// Stands in for expo-audio on a phone, after its Kotlin and Swift source: what each platform reports,
// and what it does by itself on a call or an unplugged headset. It shows that our side handles that
// reading of the source, not that a phone behaves so.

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
  private ended = false;
  private listener: ((status: unknown) => void) | null = null;

  get duration() {
    return this.isLoaded ? phone.durationOf(this.uri!) : 0;
  }

  get playing() {
    return this.wantsToPlay && this.isLoaded && !this.starved && !this.ended;
  }

  get paused() {
    return phone.os === 'android' ? !this.playing : !this.wantsToPlay;
  }

  get currentStatus() {
    const short = this.starved || !this.isLoaded;
    const androidState = this.ended ? 'ended' : short ? 'buffering' : 'ready';
    const iosWaiting = phone.os === 'ios' && this.wantsToPlay && short;
    return {
      currentTime: this.position,
      duration: this.duration,
      loop: this.loop,
      playbackState: phone.os === 'android' ? androidState : 'readyToPlay',
      timeControlStatus: this.playing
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
    Object.assign(this, { uri, position: 0, isLoaded: false, starved: false, ended: false });
    void Promise.resolve().then(() => {
      if (phone.unplayable(uri)) return this.emit({ error: 'Source error' });
      this.isLoaded = true;
      this.emit();
    });
  }

  play() {
    if (phone.inCall && phone.os === 'android') this.interrupted = true;
    else this.setWantsToPlay(true);
  }

  pause() {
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
    for (const player of phone.players) player.lockScreen = null;
    this.lockScreen = { ...metadata, ...options } as FakePlayer['lockScreen'];
    phone.lockScreenClaims += 1;
  }

  clearLockScreenControls() {
    this.lockScreen = null;
  }

  remove() {
    phone.players = phone.players.filter((player) => player !== this);
  }

  release() {}

  advance(seconds: number) {
    if (!this.playing) return;
    this.position += seconds;
    if (this.position < this.duration || this.loop) {
      this.position %= this.duration;
      return this.emit();
    }
    this.position = this.duration;
    this.ended = true;
    if (phone.os === 'ios') this.setWantsToPlay(false);
    this.emit({ didJustFinish: true });
  }
}

function freshPhone() {
  return {
    os: 'android' as 'android' | 'ios',
    players: [] as FakePlayer[],
    mode: null as object | null,
    inCall: false,
    lockScreenClaims: 0,
    durationOf: (_uri: string) => RECORDING_SECONDS,
    unplayable: (_uri: string) => false,
  };
}

export const phone = {
  ...freshPhone(),
  reset: (changes: Partial<ReturnType<typeof freshPhone>> = {}) =>
    void Object.assign(phone, freshPhone(), changes),

  audible: () => phone.players.filter((player) => player.playing && player.volume > 0),
  lockScreenOwner: () => phone.players.find((player) => player.lockScreen),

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
  createAudioPlayer() {
    const player = new FakePlayer();
    phone.players.push(player);
    return player;
  },
  setAudioModeAsync: async (mode: object) => void (phone.mode = mode),
};
