import type { ContentItem } from '@therapist-finder/contract';

import { collectionOf } from '../catalog/collections';
import type { AudioSources } from './layer';
import type { ListeningStore } from './listening';
import { msLeftIn, type Place } from './place';
import type { SavedPlaces } from './saved-places';
import { hasAudio, type AudioItem } from './selection';
import type { SleepTimer } from './sleep-timer';

const MAX_STORY_RUN_MS = 60 * 60_000;
// More than an hour of short pieces. Later ones are fetched as these are played.
const MAX_PREFETCHED = 20;
const BARELY_STARTED = 60;
// The time at which the audio runs out wavers from tick to tick. Screens hear of no less than this.
const ESTIMATE_MARGIN_MS = 2000;

interface Track {
  item: AudioItem;
  place: Place;
}

interface QueueParts {
  items(): ContentItem[];
  listening: ListeningStore;
  places: SavedPlaces;
  sources: AudioSources;
  timer: SleepTimer;
}

/** What follows a story or a piece of music. */
export class Queue {
  private startedAt = 0;
  private readonly playedIds = new Set<string>();
  private prefetchCount = 0;

  constructor(private readonly parts: QueueParts) {}

  /** The listener pressed play, so they are awake. */
  restart(): void {
    this.startedAt = Date.now();
    this.playedIds.clear();
  }

  /** Whether the sounds stop when this item does. */
  endsInSilence(item: AudioItem | null): boolean {
    const { afterStory } = this.parts.listening.getState();
    return item?.kind === 'story' && !item.loop && afterStory === 'silence';
  }

  /** When there will be nothing left to play without a network, if that is before the deadline. */
  runsOutAt(track: Track, hasSounds: boolean, lastEstimate: number | null): number | null {
    const { stopsAt } = this.parts.timer;
    const isEndless = track.item.loop || (hasSounds && !this.endsInSilence(track.item));
    if (stopsAt === null || isEndless) return null;
    const { endsAt } = this.planOnDevice(track);
    if (endsAt >= stopsAt) return null;
    const isSame = lastEstimate && Math.abs(lastEstimate - endsAt) < ESTIMATE_MARGIN_MS;
    return isSame ? lastEstimate : endsAt;
  }

  /** What to play now that `track` has ended. A locked phone can't count on a stream. */
  takeNext(track: Track, canStream: boolean): AudioItem | undefined {
    this.playedIds.add(track.item.id);
    return (canStream ? this.plan(track) : this.planOnDevice(track)).items[0];
  }

  /** A story that was left part-way carries on from there, so that its place isn't lost. */
  startOf(next: AudioItem): Place {
    const place = this.parts.places.placeOf(next);
    return next.kind === 'story' ? place : { ...place, position: 0 };
  }

  /** Fetches what will follow, one at a time, so that it needs no network when its turn comes. */
  async prefetch(track: Track): Promise<void> {
    const count = (this.prefetchCount += 1);
    const upcoming = this.plan(track).items.slice(0, MAX_PREFETCHED);
    for (const { id } of [track.item, ...upcoming]) {
      if (count !== this.prefetchCount) return;
      await this.parts.sources.cache(id);
    }
  }

  stopPrefetching(): void {
    this.prefetchCount += 1;
  }

  private planOnDevice(track: Track) {
    return this.plan(track, ({ id }) => this.parts.sources.has(id));
  }

  /** The items that will follow, and when the last of them ends. */
  private plan({ item, place }: Track, canPlay = (_item: AudioItem) => true) {
    const { stopsAt } = this.parts.timer;
    const order = this.orderAfter(item).filter(canPlay);
    const items: AudioItem[] = [];
    let endsAt = Date.now() + msLeftIn(place);
    const lengthMs = (next: AudioItem) => Math.max(1000, msLeftIn(this.startOf(next)));
    const add = (next: AudioItem) => {
      items.push(next);
      endsAt += lengthMs(next);
    };

    if (stopsAt === null) {
      const limit = item.kind === 'story' ? this.startedAt + MAX_STORY_RUN_MS : Infinity;
      for (const next of order) {
        const isNew = next.id !== item.id && !this.playedIds.has(next.id);
        if (isNew && endsAt + lengthMs(next) <= limit) add(next);
      }
    } else {
      // Round again if need be, but never one story twice in a row.
      while (endsAt < stopsAt) {
        const next = order[items.length % order.length];
        if (!next || (next.kind === 'story' && next.id === (items.at(-1) ?? item).id)) break;
        add(next);
      }
    }
    return { items, endsAt };
  }

  /** The item's collection in the order that it would follow, with the item itself last. */
  private orderAfter(item: AudioItem): AudioItem[] {
    const { afterStory, heardIds } = this.parts.listening.getState();
    const collection = collectionOf(item);
    const continues = collection === 'stories' ? afterStory === 'next' : collection === 'music';
    if (!continues || item.loop) return [];

    const all = this.parts
      .items()
      .filter(hasAudio)
      .filter((other) => collectionOf(other) === collection && !other.loop);
    const at = all.findIndex(({ id }) => id === item.id);
    const others = [...all.slice(at + 1), ...all.slice(0, Math.max(0, at))];
    // New stories come first, then those left part-way, and then those heard longest ago.
    const rankOf = (other: AudioItem) =>
      2 * heardIds.indexOf(other.id) + Number(this.startOf(other).position > BARELY_STARTED);
    others.sort((a, b) => rankOf(a) - rankOf(b));
    return at < 0 ? others : [...others, item];
  }
}
