/** A text field lays out all of its text on every keystroke, so a long text is edited in parts. */
const PART_LENGTH = 30_000;

/** Cuts after a line where it can. Joined, the parts are the text. */
export function textParts(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > PART_LENGTH) {
    const room = text.slice(start, start + PART_LENGTH);
    const lineEnd = room.lastIndexOf('\n') + 1;
    const length =
      lineEnd > PART_LENGTH / 2 ? lineEnd : room.replace(/[\r\ud800-\udbff]$/, '').length;
    parts.push(room.slice(0, length));
    start += length;
  }
  return [...parts, text.slice(start)];
}

/** The part that holds a place in the whole text, and the place within it. */
export function placeInParts(
  parts: readonly string[],
  place: number,
): { part: number; offset: number } {
  let offset = place;
  for (const [part, { length }] of parts.entries()) {
    if (offset <= length) return { part, offset };
    offset -= length;
  }
  return { part: 0, offset: 0 };
}
