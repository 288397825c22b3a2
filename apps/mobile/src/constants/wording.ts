import type { ReplyTime, SessionFormat } from '@therapist-finder/contract';

export const APP_NAME = 'Therapist Finder';

export const MEDICAL_NOTICE =
  'A supportive companion between sessions. It does not replace professional medical advice.';

export const CRISIS_NOTICE =
  'Chat is not for emergencies. In a crisis, contact your local emergency services.';

export const OFFLINE_AUDIO = 'Available when online';

export const ONLY_FOR_YOU = 'Only you can see this';

/** For a mood or journal entry that the server would refuse. */
export const describeHeld = (problem: string) =>
  `${problem} Until then it stays only on this device.`;

export const NOT_ACCEPTING = 'Not taking new clients';

export const FORMAT_LABELS: Record<SessionFormat, string> = {
  online: 'Online',
  in_person: 'In person',
};

export const REPLY_TIME_LABELS: Record<ReplyTime, string> = {
  hours: 'within a few hours',
  day: 'within a day',
  few_days: 'within a few days',
  week: 'within a week',
};

// A newer server may send a value that has no label here.
export const describeFormat = (format: SessionFormat) =>
  FORMAT_LABELS[format] ?? format.replaceAll('_', ' ');

export const describeReplyTime = (time: ReplyTime) =>
  `Usually replies ${REPLY_TIME_LABELS[time] ?? 'when they can'}`;
