import type { StarterItem } from '@therapist-finder/contract';

/** Audio as samples between -1 and 1, with one array of the same length per channel. */
export interface Pcm {
  sampleRate: number;
  channels: Float32Array[];
}

export interface AudioSource {
  /**
   * The files that decide how it sounds: when one changes, the item is rendered again. A TypeScript
   * file counts with everything that it imports, and without its comments and layout.
   */
  inputs: URL[];
  /** AAC bit rate for all channels together, in kbit/s. */
  bitRate: number;
  /** Whether it is made of held, pure tones, which are encoded differently from noise and speech. */
  tonal?: boolean;
  /** At any level: mastering sets the loudness. */
  render: () => Pcm | Promise<Pcm>;
}

type Listing = Pick<StarterItem, 'kind' | 'title' | 'description' | 'category'>;
type Extras = Pick<
  StarterItem,
  'loop' | 'transcript' | 'synthetic_voice' | 'breathing_pattern' | 'steps'
>;

/** What a catalog item is made from. The slug names its files and fixes its id, so it never changes. */
export type ItemSource = { slug: string; suggestedSound?: string } & Listing &
  Partial<Extras> &
  ({ audio: AudioSource } | { duration_sec: number });
