let offered: string | undefined;

export async function offerFile(name: string, text: string, type: string): Promise<void> {
  await discardOfferedFiles();
  offered = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href: offered, download: name }).click();
}

export async function discardOfferedFiles(): Promise<void> {
  if (offered) URL.revokeObjectURL(offered);
}
