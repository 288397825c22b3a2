// Every table on the device, and nothing else. After a change, run `npm run migrations:device`.
export { storedValues } from './stored-value';
export * from '../chat/tables';
