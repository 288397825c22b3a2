import { serverUrl } from './server-url';

/** The address of a photo, cover or recording. Whatever `path` holds, the host is our server. */
export function mediaUrl(path: string): string {
  return `${serverUrl}/${path.replace(/^\/+/, '')}`;
}
