import { Layer, type LayerContext } from './layer';
import type { Place } from './place';
import type { AudioItem, Sound } from './selection';

/**
 * The players that are open: one for the item, and one for each sound. A layer that has ended or
 * failed stays open while any other plays, since it may hold the lock screen.
 */
export class Layers {
  track: Layer | null = null;
  readonly sounds = new Map<string, Layer>();

  constructor(private readonly context: LayerContext) {}

  /** Sounds first, since they outlast the item. */
  get all(): Layer[] {
    return [...this.sounds.values(), ...(this.track ? [this.track] : [])];
  }

  get live(): Layer[] {
    return this.all.filter((layer) => layer.isLive);
  }

  get liveTrack(): Layer | null {
    return this.track?.isLive ? this.track : null;
  }

  startTrack(item: AudioItem, place: Place): void {
    this.track = this.start(this.track, item, place);
  }

  /** Starts those that aren't open, and gives those that failed another try. */
  startSounds(sounds: Sound[]): void {
    for (const { item } of sounds) {
      const layer = this.sounds.get(item.id);
      if (layer?.isLive) continue;
      const place = { position: 0, duration: 0 };
      this.sounds.set(item.id, this.start(layer, { ...item, loop: true }, place));
    }
  }

  releaseTrack(): void {
    this.track?.release();
    this.track = null;
  }

  releaseSoundsExcept(kept: Sound[]): void {
    for (const [id, layer] of this.sounds) {
      if (kept.some(({ item }) => item.id === id)) continue;
      layer.release();
      this.sounds.delete(id);
    }
  }

  releaseAll(): void {
    this.releaseTrack();
    this.releaseSoundsExcept([]);
  }

  private start(layer: Layer | null | undefined, item: AudioItem, place: Place): Layer {
    layer?.restart(item, place);
    return layer ?? new Layer(this.context, item, place);
  }
}
