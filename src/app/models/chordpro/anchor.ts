import { clamp } from '../geometry';
import type { Anchor } from '../stroke';
import type { Row } from './chart';

/** The words alone, so that correcting a chord moves no ink. A row of chords has only those. */
function textOf({ words }: Row): string {
  const segments = words.flat();
  const lyrics = segments
    .map(({ text }) => text)
    .join('')
    .trim();
  return (lyrics || segments.map(({ bracket }) => bracket?.text).join(' ')).slice(0, 200);
}

/** Ties strokes to a chart's words, and finds them again after the text has been edited. */
export class Anchors {
  private readonly rowsByText: Map<string, number[]>;

  constructor(private readonly rows: readonly Row[]) {
    const texts = rows.map(textOf);
    this.rowsByText = Map.groupBy(texts.keys(), (index) => texts[index] ?? '');
  }

  at(row: number, word: number): Anchor {
    const found = this.rows[row];
    const text = found ? textOf(found) : '';
    return { text, repeat: this.rowsByText.get(text)?.indexOf(row) ?? 0, row, word };
  }

  /** A stroke whose line is gone stays about where that line was. Null if no words are left. */
  find(anchor: Anchor): { row: number; word: number } | null {
    const equal = this.rowsByText.get(anchor.text);
    const row =
      equal?.[anchor.repeat] ??
      equal?.at(-1) ??
      this.rows.findLastIndex(({ words }, index) => index <= anchor.row && words.length > 0);
    const words = this.rows[row]?.words.length;
    return words ? { row, word: clamp(anchor.word, 0, words - 1) } : null;
  }
}
