import type { ContentItem } from '@therapist-finder/contract';

import { collectionOf } from '../catalog/collections';

export type AudioItem = ContentItem & { audio_url: string };

export function hasAudio(item: ContentItem): item is AudioItem {
  return item.audio_url !== null;
}

/** An exercise with steps has a screen of its own, which offers any recording beside them. */
export function opensInPlayer(item: ContentItem): item is AudioItem {
  return hasAudio(item) && item.kind !== 'breathing' && !item.steps?.length;
}

/** Whether it plays as one of a mix's sounds, rather than as the item over them. */
export function isSound(item: ContentItem): boolean {
  return item.loop && collectionOf(item) === 'sounds';
}

export interface Sound {
  item: AudioItem;
  /** From 0 to 1, as its slider shows it. */
  level: number;
}

/** What was chosen to be heard: an item, up to three sounds, or an item over sounds. */
export interface Selection {
  /** A story, a piece of music or a meditation. */
  item: AudioItem | null;
  sounds: Sound[];
  /** While the sounds are those of a named mix. */
  mixName: string | null;
}

export const MAX_SOUNDS = 3;
const LEVEL_UNDER_ITEM = 0.5;
const LEVEL_AMONG_SOUNDS = 0.7;

export const NO_SELECTION: Selection = { item: null, sounds: [], mixName: null };

export const hasSelection = ({ item, sounds }: Selection) => item !== null || sounds.length > 0;

export const soundTitles = (sounds: Sound[]) => sounds.map(({ item }) => item.title).join(' + ');

/** What stands for it in a cover or a download: the item, or with none, the sounds. */
export function mainItemsOf({ item, sounds }: Selection): AudioItem[] {
  return item ? [item] : sounds.map((sound) => sound.item);
}

export function titleOf({ item, sounds, mixName }: Selection): string {
  return item?.title ?? mixName ?? soundTitles(sounds);
}

export function subtitleOf({ item, sounds, mixName }: Selection): string {
  if (item) return sounds.length > 0 ? `With ${soundTitles(sounds)}` : item.category;
  if (mixName) return soundTitles(sounds);
  return sounds.length > 1 ? 'Mix' : (sounds[0]?.item.category ?? '');
}

/** Whether `selection` is the item, mix or lone sound that `current` holds, whatever its levels. */
export function isSelected(selection: Selection, current: Selection): boolean {
  if (selection.item || current.item) return selection.item?.id === current.item?.id;
  const idsOf = ({ sounds }: Selection) => sounds.map(({ item }) => item.id).join();
  return selection.mixName === current.mixName && idsOf(selection) === idsOf(current);
}

export function withSoundToggled(selection: Selection, sound: AudioItem): Selection {
  const { item, sounds } = selection;
  const others = sounds.filter((other) => other.item.id !== sound.id);
  const added = { item: sound, level: item ? LEVEL_UNDER_ITEM : LEVEL_AMONG_SOUNDS };
  const toggled = others.length < sounds.length ? others : [...sounds, added];
  const changed = { item, sounds: toggled, mixName: null };
  return hasSelection(changed) && toggled.length <= MAX_SOUNDS ? changed : selection;
}

/** Turned down, so that its loudest sound is no louder than one added by hand. */
export function withBackgroundMix(selection: Selection, name: string, mix: Sound[]): Selection {
  const scale = LEVEL_UNDER_ITEM / Math.max(LEVEL_UNDER_ITEM, ...mix.map(({ level }) => level));
  const sounds = mix.map(({ item, level }) => ({ item, level: level * scale }));
  return { item: selection.item, sounds, mixName: name };
}

export function withLevel(selection: Selection, id: string, level: number): Selection {
  const sounds = selection.sounds.map((one) => (one.item.id === id ? { ...one, level } : one));
  return { ...selection, sounds };
}
