import { mediaUrl } from '../api/media-url';

export const lockScreenCover = async (path: string): Promise<string | undefined> => mediaUrl(path);
