import { unreadable } from '../import-rules';

export function decodeChart(bytes: ArrayBuffer | Uint8Array): string {
  const refusal =
    'It is not UTF-8 text. If it is a chart, save it again as UTF-8 in a text editor.';
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(refusal);
  }
  // Zero bytes are valid UTF-8, but only binary files and UTF-16 have them.
  if (text.includes('\0')) throw unreadable(refusal);
  return text;
}
