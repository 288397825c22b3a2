import { foldForSearch, lineOfText, type ContentItem } from '@therapist-finder/contract';
import * as z from 'zod';

import { READY_MIXES } from '@/constants/ready-mixes';

import type { SavedMix } from './listening';
import { findSounds } from './saved-selection';
import type { Sound } from './selection';

export interface Mix {
  name: string;
  sounds: Sound[];
}

export const MIX_NAME_LIMIT = 40;

export const mixNameSchema = z.object({
  name: lineOfText(MIX_NAME_LIMIT).min(1, 'Give your mix a name.'),
});

export const isSameName = (a: string, b: string) => foldForSearch(a) === foldForSearch(b);

/** The listener's own mixes, less any sound that was withdrawn, and then the ready-made ones. */
export function listMixes(own: SavedMix[], items: ContentItem[]): Mix[] {
  const ready = READY_MIXES.filter(
    ({ name, sounds }) =>
      findSounds(items, sounds).length === sounds.length &&
      !own.some((mix) => isSameName(mix.name, name)),
  );
  return [...own, ...ready]
    .map(({ name, sounds }) => ({ name, sounds: findSounds(items, sounds) }))
    .filter(({ sounds }) => sounds.length > 0);
}
