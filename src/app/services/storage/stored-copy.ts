import * as v from 'valibot';

/** The version of everything that the app stores. */
export const FORMAT = 1;

export const NEWER = 'It was saved by a newer version of the app. Update the app.';

const HEADER_BYTES = 256;

const Versioned = v.object({ format: v.number() });
const HeaderSchema = v.object({
  format: v.literal(FORMAT),
  revision: v.number(),
  sha256: v.string(),
});
export type Header = v.InferOutput<typeof HeaderSchema>;

/** One copy of a document: a line of JSON with its header, then a line with its value. */
export interface StoredCopy {
  readonly header: Header;
  readonly body: Uint8Array<ArrayBuffer>;
}

async function sha256(bytes: BufferSource): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isNewer(stored: unknown): boolean {
  return v.is(Versioned, stored) && stored.format > FORMAT;
}

export async function makeCopy(revision: number, value: unknown): Promise<StoredCopy> {
  const body = new TextEncoder().encode(JSON.stringify(value));
  return { header: { format: FORMAT, revision, sha256: await sha256(body) }, body };
}

export function toBlob({ header, body }: StoredCopy): Blob {
  return new Blob([JSON.stringify(header), '\n', body]);
}

export async function readHeader(file: Blob): Promise<Header | 'newer' | 'damaged'> {
  const [line = ''] = (await file.slice(0, HEADER_BYTES).text()).split('\n');
  const header = parseJson(line);
  if (isNewer(header)) return 'newer';
  return v.is(HeaderSchema, header) ? header : 'damaged';
}

/** The file's body, if it is what the header says it is. */
export async function verify(file: Blob, header: Header): Promise<StoredCopy | null> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const body = bytes.subarray(bytes.indexOf(10) + 1);
  return (await sha256(body)) === header.sha256 ? { header, body } : null;
}
