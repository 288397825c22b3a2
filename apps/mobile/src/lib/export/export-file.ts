import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'export');

const UTIS = { 'application/json': 'public.json', 'text/plain': 'public.utf8-plain-text' };

/** Hands a file to the person, through the system's share sheet. */
export async function offerFile(
  name: string,
  text: string,
  mimeType: keyof typeof UTIS,
): Promise<void> {
  await discardOfferedFiles();
  folder().create();
  const file = new File(folder(), name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: UTIS[mimeType] });
}

/** Not straight after sharing: on Android the chosen app may still be reading the file. */
export async function discardOfferedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
