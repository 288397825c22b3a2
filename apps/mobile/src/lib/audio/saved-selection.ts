import type { ContentItem } from '@therapist-finder/contract';

import { collectionOf } from '../catalog/collections';
import type { Listening, ListeningStore, SavedSound } from './listening';
import { hasAudio, type AudioItem, type Selection, type Sound } from './selection';

export function findAudio(items: ContentItem[], id: string | null): AudioItem | undefined {
  const item = items.find((each) => each.id === id);
  return item && hasAudio(item) ? item : undefined;
}

/** Leaves out what is no longer published. */
export function findSounds(items: ContentItem[], saved: SavedSound[]): Sound[] {
  return saved.flatMap(({ id, level }) => {
    const item = findAudio(items, id);
    return item ? { item, level } : [];
  });
}

export function toSavedSounds(sounds: Sound[]): SavedSound[] {
  return sounds.map(({ item, level }) => ({ id: item.id, level }));
}

function backgroundKeyOf(item: ContentItem): keyof Listening['backgrounds'] {
  return ['stories', 'music'].includes(collectionOf(item)) ? 'bedtime' : 'other';
}

/** An item over the sounds that were last chosen for its kind. */
export function withBackground(item: AudioItem, saved: Listening, items: ContentItem[]): Selection {
  const sounds = findSounds(items, saved.backgrounds[backgroundKeyOf(item)]);
  return { item, sounds, mixName: null };
}

export function readSelection({ selection }: Listening, items: ContentItem[]): Selection {
  const item = findAudio(items, selection.itemId) ?? null;
  return { item, sounds: findSounds(items, selection.sounds), mixName: selection.mixName };
}

export function saveSelection(store: ListeningStore, { item, sounds, mixName }: Selection): void {
  const saved = toSavedSounds(sounds);
  store.setState(({ backgrounds }) => ({
    selection: { itemId: item?.id ?? null, sounds: saved, mixName },
    backgrounds: item ? { ...backgrounds, [backgroundKeyOf(item)]: saved } : backgrounds,
  }));
}
