import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'export');

/** Hands a JSON file to the person, through the system's share sheet. */
export async function offerFile(name: string, json: string): Promise<void> {
  await discardOfferedFiles();
  folder().create();
  const file = new File(folder(), name);
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Not straight after sharing: on Android the chosen app may still be reading the file. */
export async function discardOfferedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
