/** Whether any of the browser's database files holds `text`, in a live row or in freed space. */
export async function isOnDisk(text: string): Promise<boolean> {
  async function search(entry: FileSystemFileHandle | FileSystemDirectoryHandle): Promise<boolean> {
    if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(text);
    for await (const child of entry.values()) if (await search(child)) return true;
    return false;
  }
  return search(await navigator.storage.getDirectory());
}
