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
