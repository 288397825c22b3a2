import { MUSIC_CATEGORY, type ContentItem } from '@therapist-finder/contract';

let made = 0;

function sample(title: string, fields: Partial<ContentItem>) {
  made += 1;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    kind: 'sleep_sound',
    title,
    description: `About ${title}.`,
    category: 'Rain',
    duration_sec: 90,
    audio_url: `/media/${title.split(' ')[1]!.toLowerCase()}.m4a?v=1`,
    cover_url: null,
    loop: false,
    transcript: null,
    synthetic_voice: false,
    suggested_sound_id: null,
    breathing_pattern: null,
    steps: null,
    published: true,
    ...fields,
  } as ContentItem & { audio_url: string };
}

export const sampleContent = {
  story: sample('Sample Story', {
    kind: 'story',
    category: 'Story',
    duration_sec: 720,
    transcript: 'The lamp is lit.\n\nThe boat drifts on.',
    synthetic_voice: true,
  }),
  rain: sample('Sample Rain', { loop: true }),
  surf: sample('Sample Surf', { loop: true, category: 'Water' }),
  music: sample('Sample Music', { category: MUSIC_CATEGORY, duration_sec: 260 }),
  meditation: sample('Sample Meditation', {
    kind: 'meditation',
    category: 'Meditation',
    duration_sec: 300,
  }),
};

/** Enough besides for a mix of three, and for one item to follow another. */
export const moreContent = {
  fire: sample('Sample Fire', { loop: true, category: 'Indoors', duration_sec: 200 }),
  wind: sample('Sample Wind', { loop: true, category: 'Wind', duration_sec: 170 }),
  harp: sample('Sample Harp', { category: MUSIC_CATEGORY, duration_sec: 240 }),
  tale: sample('Sample Tale', { kind: 'story', category: 'Story', duration_sec: 780 }),
  fable: sample('Sample Fable', { kind: 'story', category: 'Story', duration_sec: 1800 }),
  saga: sample('Sample Saga', { kind: 'story', category: 'Story', duration_sec: 1900 }),
};
