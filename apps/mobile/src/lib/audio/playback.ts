import type { AfterStory } from './listening';
import type { Mix } from './mixes';
import type { Place } from './place';
import { PlaybackEngine } from './playback-engine';
import { readSelection, withBackground } from './saved-selection';
import {
  isSelected,
  isSound,
  NO_SELECTION,
  withBackgroundMix,
  withLevel,
  withSoundToggled,
  type AudioItem,
  type Sound,
} from './selection';
import type { TimerMinutes } from './sleep-timer';

/** The listener's choices: what plays, over which sounds, and for how long. */
export class Playback extends PlaybackEngine {
  /** Starts an item where it was left, or at `from`, with the remembered sounds and timer. */
  play(item: AudioItem, from?: Place): void {
    if (isSound(item)) {
      this.playMix([{ item, level: 1 }], null);
      return this.places.save(item, this.places.placeOf(item));
    }
    if (from || this.layers.liveTrack?.item.id !== item.id) {
      this.switchTo(withBackground(item, this.parts.listening.getState(), this.parts.items()));
    }
    if (from) this.places.save(item, from);
    this.resume();
  }

  playMix(sounds: Sound[], mixName: string | null): void {
    const mix = { item: null, sounds, mixName };
    if (!isSelected(mix, this.now)) this.switchTo(mix);
    this.resume();
  }

  /** Puts what was last heard into the mini player, paused, as the catalog now has it. */
  restore(): void {
    if (this.layers.all.length > 0) return;
    const selection = readSelection(this.parts.listening.getState(), this.parts.items());
    this.update(selection);
    if (selection.item && !this.now.outcome) this.showProgress(this.places.placeOf(selection.item));
  }

  toggle(): void {
    if (this.now.playing) this.pause();
    else this.resume();
  }

  /** Empties the mini player. The choice of timer and background stays for next time. */
  stop(): void {
    this.select(NO_SELECTION);
    this.close();
  }

  skip(seconds: number): void {
    this.seek(this.progress.getState().position + seconds);
  }

  setTimer(timerMinutes: TimerMinutes | null): void {
    this.parts.listening.setState({ timerMinutes });
    // With nothing open the choice waits, and its time starts with the next play.
    if (this.layers.all.length > 0) this.timer.set(timerMinutes);
    this.replan();
  }

  extendTimer(): void {
    this.timer.extend();
    this.replan();
  }

  setAfterStory(afterStory: AfterStory): void {
    this.parts.listening.setState({ afterStory });
    this.replan();
  }

  /** Adds a sound if there is room, or takes it out if something else is left. */
  toggleSound(item: AudioItem): void {
    this.changeSounds(withSoundToggled(this.now, item));
  }

  setBackgroundMix({ name, sounds }: Mix): void {
    this.changeSounds(withBackgroundMix(this.now, name, sounds));
  }

  setLevel(id: string, level: number): void {
    this.select(withLevel(this.now, id, level));
    this.refresh();
  }

  setMixName(mixName: string | null): void {
    this.select({ ...this.now, mixName });
    this.refresh();
  }
}
