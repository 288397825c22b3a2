// A catalog item is shared as an ordinary message that ends with the item's address. The host is
// not compared, so that a card still opens after the clinic has moved to another one.
const ITEM_LINK =
  /(?:^|\s)https?:\/\/[^\s/]+\/app\/(?:try|breathing|exercises)\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?=\s|$)/i;

export const itemLink = (serverUrl: string, itemId: string) => `${serverUrl}/app/try/${itemId}`;

/** The item that a message shares, if any, and the rest of its text. */
export function readSharedItem(body: string): { itemId?: string; note: string } {
  const itemId = ITEM_LINK.exec(body)?.[1]?.toLowerCase();
  return { itemId, note: itemId ? body.replace(ITEM_LINK, '').trim() : body };
}

/** A message in words, for where no card can be drawn. */
export function describeMessage(body: string): string {
  const { itemId, note } = readSharedItem(body);
  return itemId ? ['Something to try', note].filter(Boolean).join(': ') : body;
}
