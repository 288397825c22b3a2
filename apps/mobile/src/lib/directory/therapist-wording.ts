import { licenceCoverage, regionName, type TherapistDetails } from '@therapist-finder/contract';

import { describeReplyTime } from '@/constants/wording';
import { formatDay } from '@/lib/dates';

type Away = Pick<TherapistDetails, 'away_until'>;

/** "Away until Jan 20". It ends on the device's own calendar, also while offline. */
export function describeAway({ away_until }: Away, today: string): string | undefined {
  return away_until && away_until > today
    ? `Away until ${formatDay(away_until, today)}`
    : undefined;
}

/** When to expect an answer. Being away replaces the usual promise. */
export function describeReply(
  therapist: Away & Pick<TherapistDetails, 'reply_time'>,
  today: string,
) {
  const { reply_time } = therapist;
  return describeAway(therapist, today) ?? (reply_time ? describeReplyTime(reply_time) : undefined);
}

/** Past `most` names, the rest are counted. */
export function listRegions(codes: readonly string[], most = Infinity): string {
  const names = codes.slice(0, most).map(regionName).join(', ');
  return codes.length > most ? `${names} +${codes.length - most}` : names;
}

/** The chosen regions, led by any that covers the reader's. Without any, the therapist's own words. */
export function describeLicence(
  { licensed_in, licence_region }: TherapistDetails,
  most?: number,
  readersRegion = '',
): string {
  const covers = (code: string) => Number(licenceCoverage([code], readersRegion) !== 'outside');
  const codes = [...licensed_in].sort((a, b) => covers(b) - covers(a));
  const place = listRegions(codes, most) || licence_region;
  return place && `Licensed in ${place}`;
}

const OPENING_LENGTH = 160;

/** A bio's first words on one line, short enough for a screen reader to say as part of a card. */
export function openingOf(bio: string): string {
  const letters = Array.from(bio.replace(/\s+/g, ' '));
  return letters.slice(0, OPENING_LENGTH).join('') + (letters.length > OPENING_LENGTH ? '…' : '');
}
