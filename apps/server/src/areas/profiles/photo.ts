import { randomUUID } from 'node:crypto';

import { Refusal } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Metadata } from 'sharp';

import type { Queryable } from '../../platform/database/database';
import { lockProfile, readProfile, updateTherapist } from './queries';
import { photos } from './schema';

const SIDE_PIXELS = 640;
const MAX_SIDE_PIXELS = 16_384;
const DECODE_SECONDS = 20;
// Not SVG, which is a document that can name other files.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export const PHOTO_PATH = '/photos';

/** One at a time bounds the memory, and leaves the other threads to files such as audio. */
const decoder = new Mutex();

/** Keeps a decode near 300 MB at worst. Only JPEG and PNG can be read a few lines at a time. */
function maxMegapixels({ format, isProgressive, chromaSubsampling }: Metadata): number {
  const isCheap = isProgressive ? chromaSubsampling === '4:2:0' : ['jpeg', 'png'].includes(format);
  return isCheap ? 70 : 17;
}

/** A new square JPEG of the picture alone: no location, camera details or anything else. */
export async function reencodePhoto({ body: upload, headers }: FastifyRequest): Promise<Buffer> {
  if (!Buffer.isBuffer(upload) || headers['content-type']?.startsWith('multipart/')) {
    throw Refusal.ofFields({
      photo: 'Send the image’s own bytes as the body, not a form or JSON.',
    });
  }
  // Loaded on first use, since it slows every start and most runs never need it.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  const unreadable = () => {
    throw Refusal.ofFields({ photo: 'This file could not be read. Choose a JPEG, PNG or WebP.' });
  };
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const metadata = await image.metadata().catch(unreadable);
  const { format, width, height } = metadata;
  if (!PHOTO_FORMATS.includes(format)) unreadable();
  const megapixels = maxMegapixels(metadata);
  if (width * height > megapixels * 1e6) {
    throw Refusal.ofFields({ photo: `Choose a photo of ${megapixels} megapixels or fewer.` });
  }
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw Refusal.ofFields({ photo: 'This photo is too long and thin. Crop it first.' });
  }
  image
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: DECODE_SECONDS });
  return decoder.runExclusive(() => image.toBuffer()).catch(unreadable);
}

/** Replaces the therapist's photo, or removes it given null. */
export async function savePhoto(tx: Queryable, userId: string, jpeg: Buffer | null) {
  const name = `${randomUUID()}.jpg`;
  await lockProfile(tx, userId);
  await tx.delete(photos).where(eq(photos.user_id, userId));
  if (jpeg) await tx.insert(photos).values({ user_id: userId, name, jpeg });
  await updateTherapist(tx, userId, { photo_url: jpeg && `${PHOTO_PATH}/${name}` });
  return readProfile(tx, userId);
}

export async function findPhoto(tx: Queryable, name: string): Promise<Buffer | undefined> {
  if (!/^[\w-]+\.jpg$/.test(name)) return undefined;
  const [photo] = await tx.select().from(photos).where(eq(photos.name, name));
  return photo?.jpeg;
}
