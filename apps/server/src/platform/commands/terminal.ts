/** Shows control codes and direction overrides as escapes, so that text cannot steer a terminal. */
export function forTerminal(text: string): string {
  return text.replace(
    /(?!\n)[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu,
    (code) => `\\u${code.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export type Field = [name: string, value: unknown];

/**
 * Lays rows out as blocks of `name  value`. Further lines of a value are marked, so that nobody's
 * text can pass for a field or a row of its own.
 */
export function formatRows(rows: Field[][]): string {
  const format = (fields: Field[]) => {
    const width = Math.max(0, ...fields.map(([name]) => name.length));
    return fields.map(([name, value]) => {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      return `${name.padEnd(width)}  ${text.replaceAll('\n', `\n${' '.repeat(width)}| `)}`;
    });
  };
  return rows.map((fields) => format(fields).join('\n')).join('\n\n');
}

export const formatRecords = (records: object[]) => formatRows(records.map(Object.entries));

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** As in "41 MB" or "1.5 GB". */
export function formatBytes(bytes: number): string {
  const [size, unit] = bytes < 1e6 ? [1e3, 'KB'] : bytes < 1e9 ? [1e6, 'MB'] : [1e9, 'GB'];
  return `${Number((bytes / size).toPrecision(3))} ${unit}`;
}
