import type { ListeningStore, SavedPlace } from './listening';
import type { Place } from './place';
import type { AudioItem } from './selection';

const MAX_RECENT = 100;
const SAVE_EVERY = 10;
// Someone who touched the phone this close to the stop was awake for it.
const AWAKE_MARGIN = 60;

/** Where each item was left, which stories were heard, and where the listener fell asleep. */
export class SavedPlaces {
  private touched: SavedPlace | null = null;

  constructor(private readonly listening: ListeningStore) {}

  placeOf(item: AudioItem): Place {
    const saved = this.listening.getState().recent.find(({ id }) => id === item.id);
    const position = saved?.position ?? 0;
    const duration = saved?.duration || item.duration_sec;
    return { position: position < duration ? position : 0, duration };
  }

  save(item: AudioItem, { position, duration }: Place): void {
    const place = { id: item.id, position: item.loop ? 0 : position, duration };
    const others = this.listening.getState().recent.filter(({ id }) => id !== item.id);
    this.listening.setState({ recent: [place, ...others].slice(0, MAX_RECENT) });
  }

  /** For every tick, so that little is lost if the app is killed. */
  saveIfMoved(item: AudioItem, place: Place): void {
    const moved = Math.abs(place.position - this.placeOf(item).position);
    if (!item.loop && moved >= SAVE_EVERY) this.save(item, place);
  }

  noteTouch(item: AudioItem, place: Place): void {
    this.touched = item.kind === 'story' ? { ...place, id: item.id } : null;
  }

  noteEnd(item: AudioItem, duration: number): void {
    this.listening.setState(({ recent, heardIds }) => ({
      recent: recent.filter(({ id }) => id !== item.id),
      heardIds:
        item.kind === 'story' ? [...heardIds.filter((id) => id !== item.id), item.id] : heardIds,
    }));
    this.noteStop(item, { position: duration, duration });
  }

  /** The audio stopped by itself, perhaps long after the listener fell asleep. */
  noteStop(item: AudioItem, place: Place): void {
    const { touched } = this;
    if (!touched || item.kind !== 'story') return;
    if (touched.id === item.id && Math.abs(place.position - touched.position) < AWAKE_MARGIN)
      return;
    const stopped = { ...place, id: item.id };
    this.listening.setState({ lastNight: { at: Date.now(), touched, stopped } });
  }
}
