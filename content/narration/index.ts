import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { ItemSource } from '../pipeline/item';
import { narrate, type NarratedKind } from './narrate';
import { parseScript, transcriptOf } from './script';

const FOLDERS: Record<NarratedKind, string> = { story: 'stories', meditation: 'meditations' };
const SPEECH_BIT_RATE = 64;

function readScript(file: URL) {
  try {
    return parseScript(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(`Could not read ${fileURLToPath(file)}: ${(cause as Error).message}`, {
      cause,
    });
  }
}

function narrated(kind: NarratedKind, slug: string): ItemSource {
  const file = new URL(`../${FOLDERS[kind]}/${slug}.txt`, import.meta.url);
  const script = readScript(file);
  return {
    slug,
    kind,
    title: script.title,
    description: script.description,
    category: script.category,
    suggestedSound: script.sound,
    transcript: transcriptOf(script),
    synthetic_voice: true,
    audio: {
      inputs: [file, new URL('narrate.ts', import.meta.url)],
      bitRate: SPEECH_BIT_RATE,
      render: () => narrate(script, kind),
    },
  };
}

export const stories = [
  'the-lighthouse-stairs',
  'the-slow-sleeper',
  'where-the-otters-sleep',
  'the-library-of-rain',
  'bread-for-the-morning',
  'the-rocking-chair',
  'the-glasshouse-cat',
  'an-almanac-of-the-pond',
  'five-locks-down',
  'a-letter-from-the-observatory',
  'the-sheep-come-down',
  'the-town-with-the-slow-clock',
].map((slug) => narrated('story', slug));

export const meditations = [
  'one-breath-at-a-time',
  'after-a-hard-conversation',
  'letting-the-water-clear',
  'head-to-heel',
].map((slug) => narrated('meditation', slug));
