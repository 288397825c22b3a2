import { DELETED_USER_NAME } from './profiles';

export const PRIVACY_TITLE = 'Privacy';

/** How many of its daily backups the server keeps. */
export const BACKUPS_KEPT = 7;

/** The privacy page, as the app shows it and as the server serves it at `/privacy`. */
export const PRIVACY_SECTIONS: readonly { heading: string; paragraphs: readonly string[] }[] = [
  {
    heading: 'What is kept',
    paragraphs: [
      'Your email address, your display name and your settings, and what you write: requests, messages, reports, moods and journal entries. For a client, also the shortlist. For a therapist, also the profile, the photo and the reason for the last rejection.',
      'Where you say you are stays on your device. It is sent with each search in Find, and is stored on the server only if you add it to a request.',
      'The rest is kept on the server that this app talks to. The app has no adverts and no analytics, and it contacts no other company.',
    ],
  },
  {
    heading: 'Who can see it',
    paragraphs: [
      'Your moods, your journal and your shortlist are shown only to you. No therapist can open them.',
      'A therapist you ask to connect with sees your display name, your request and your messages, and where you are only if you choose to share it. A verified therapist’s profile is shown to everyone who is signed in. No client or therapist sees another’s email address.',
      'The operator, who runs the server, sees names, email addresses, therapist profiles and any report you send.',
    ],
  },
  {
    heading: 'How it is protected',
    paragraphs: [
      'Messages, requests, closing notes, reports, moods and journal entries are encrypted in the server’s database. Names, email addresses, dates, and who is connected to whom are not. Emails and notifications never include what you wrote.',
      'The server holds the key. The operator’s tools do not show your private writing, with one exception: if your account is suspended, the operator can export your data to send to you, and you are emailed when they do. Someone who controls both the server and its key could read it all.',
      'A copy stays on your device so that the app works offline. Signing out erases that copy. In Settings you can also sign out a lost device, which erases its copy when it next connects. For that list, the server keeps each device’s kind and when it was first and last used.',
      'On a device that you share, turn on the app lock in Settings. It is a lock and not encryption: it stops someone who opens the app, but not someone who can read the device’s files, or your email.',
    ],
  },
  {
    heading: 'Your choices',
    paragraphs: [
      'In Settings you can export your data, or delete your account.',
      `Deleting removes your profile, email address, moods and journal from the app, and ends your connections. Messages you sent stay with the other person under “${DELETED_USER_NAME}”, until they delete their account too. A report you sent stays with the operator, without your name, and one about you stays until the operator has dealt with it.`,
      'If someone has blocked you, or a report about you is open, a scrambled form of your email address (a keyed hash) stays until the block is lifted or the report is closed. It is used only to apply them to a new account with the same address.',
      `Deleted data is not wiped from the server’s disk straight away. Someone with that disk could still find it, your email address included, until the space is used again. The server makes an encrypted backup each day and keeps the last ${BACKUPS_KEPT}, so those hold it for about ${BACKUPS_KEPT} more days. Any other backup holds it until the operator discards that backup.`,
    ],
  },
];
