/** A document in which any list may be given a page at a time. */
type Paged<Document> = {
  [Key in keyof Document]:
    Document[Key] | (Document[Key] extends unknown[] ? AsyncIterable<Document[Key]> : never);
};

const isPaged = (value: unknown): value is AsyncIterable<unknown[]> =>
  Symbol.asyncIterator in Object(value);

/** Yields the document's JSON in pieces, and asks for a page only when its reader is ready. */
export async function* streamJson<Document>(document: Paged<Document>): AsyncGenerator<string> {
  yield '{';
  for (const [index, [key, value]] of Object.entries(document).entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify(key)}:`;
    if (!isPaged(value)) {
      yield JSON.stringify(value);
      continue;
    }
    let separator = '';
    yield '[';
    for await (const page of value) {
      if (page.length === 0) continue;
      yield separator + JSON.stringify(page).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}
