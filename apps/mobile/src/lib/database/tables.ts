// Every table on the device, and nothing else. After a change, run `npm run migrations:device`.
export { journalEntries } from '../journal/table';
export { moodDays } from '../mood/table';
export { storedValues } from './stored-value';
export * from '../chat/tables';
