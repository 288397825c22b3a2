import type { SavedMix } from '@/lib/audio/listening';
import { isSameName } from '@/lib/audio/mixes';
import { findSounds, toSavedSounds } from '@/lib/audio/saved-selection';
import { isSameRequest } from '@/lib/downloads/downloads-state';

import { catalogItems } from './catalog';
import { downloads } from './downloads';
import { listening } from './listening';
import { playback } from './playback';

/** A withdrawn sound has left the mix's download, though the saved mix still names it. */
const idsOf = ({ sounds }: SavedMix) =>
  findSounds(catalogItems(), sounds).map(({ item }) => item.id);

/** Its download goes too, unless another mix has the same sounds. */
function forget(mix: SavedMix): void {
  const mixes = listening.getState().mixes.filter((other) => other !== mix);
  listening.setState({ mixes });
  if (!mixes.some((other) => isSameRequest(idsOf(other), idsOf(mix)))) downloads.remove(idsOf(mix));
}

/** Keeps and downloads the present sounds. They replace any mix of the same name. */
export function saveMix(name: string): void {
  const mix = { name, sounds: toSavedSounds(playback.state.getState().sounds) };
  const { mixes } = listening.getState();
  listening.setState({ mixes: [mix, ...mixes] });
  downloads.download(idsOf(mix));
  mixes.filter((other) => isSameName(other.name, name)).forEach(forget);
  playback.setMixName(name);
}

export function deleteMix(mix: SavedMix): void {
  forget(mix);
  playback.setMixName(null);
}
