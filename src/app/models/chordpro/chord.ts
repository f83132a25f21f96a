import { stepsLabel, type Transposition, transposeNote } from './note';

/** A bracket's text, cut at its roots and bass notes, which are the parts at odd indexes. */
export type ChordParts = readonly string[];

// No text matches two of these, and their number is bounded, so matching cannot blow up.
const QUALITY = String.raw`[Mm]aj|MAJ|[Mm]in|mi(?!n)|[Mm]a(?=\d)|MA(?=\d)|[Mm](?![ai])|m(?=a[dlu])|[Dd]im|[Aa]ug|[Ss]us|[Aa]dd|alt|dom|no|omit|j(?=\d)|(?<![DG])o|o(?=7)|[°ºøØΔ∆△^+]`;
const DEGREE = String.raw`1[13]|[245679]|(?<=no|omit|add)3|[-/#b♯♭](?=\d)|/(?=[#b♯♭]\d|add|sus|maj)`;
const SUFFIX = String.raw`(?:${QUALITY}|${DEGREE}|\((?:${QUALITY}|${DEGREE}|[, ]){1,8}\)){0,8}`;
const SIGNS = String.raw`##|bb(?!\d)|[#b♯♭]`;
const WORD_END = String.raw`(?![\p{L}\p{N}#♯♭])`;

function chordPattern(spelledOut: string): RegExp {
  const root = `${spelledOut}[A-H](?:${SIGNS})?`;
  return new RegExp(`(${root})(${SUFFIX})(?:/([a-h][#b♯♭]?))?${WORD_END}`, 'uy');
}
const CHORD = chordPattern('[ACDFG]is|[DG]es|');
// Elsewhere "As" and "Es" could as well be short for Asus and Esus.
const GERMAN_CHORD = chordPattern('[ACDFG]is|[DG]es|[AE]s(?!us)|');

/** What may stand anywhere among chords: no chord, and counts. */
const ANYWHERE = new RegExp(String.raw`(?:N\.?C\.?|[x×] ?\d+|\d+ ?[x×]?)${WORD_END}`, 'iuy');
/** Cues that need no mark to set them off. They follow their chord: "Riff A" is a name. */
const PLAIN_CUE = new RegExp(
  String.raw`(?:hold|stop|riff|mute|muted|tacet|barre|bar|bars|let ring|ring|strum|once|single strum|or|to|then)${WORD_END}`,
  'iuy',
);
/** A cue that is joined to its chord: G-Hold, C_0003. A lettered section, B-Part, is no chord. */
const JOINED_CUE = /[-_](?!section|part|teil|cap+el+a|side|bow|string|tuning)[\p{L}\p{N}]+/iuy;
const PUNCTUATION = /[^\p{L}\p{N}]/uy;
const DIRECTION = /\bD\. ?[CS]\b/;

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Null if the text has a word that is neither a chord nor a cue. */
function scan(text: string, pattern: RegExp): string[] | null {
  const parts: string[] = [];
  let between = '';
  const append = ([first = '', ...rest]: readonly string[]) => {
    between += first;
    if (rest.length === 0) return;
    parts.push(between, ...rest.slice(0, -1));
    between = rest.at(-1) ?? '';
  };

  for (let at = 0; at < text.length;) {
    const chord = matchAt(pattern, text, at);
    const close = text[at] === '(' ? text.indexOf(')', at) : -1;
    if (chord) {
      const [whole, root = '', suffix = '', bass] = chord;
      append(bass ? ['', root, `${suffix}/`, bass, ''] : ['', root, suffix]);
      at += whole.length;
    } else if (close > 0) {
      // Parentheses hold either more chords or a cue.
      const inner = text.slice(at + 1, close);
      between += '(';
      append(scan(inner, pattern) ?? [inner]);
      between += ')';
      at = close + 1;
    } else {
      const joined = parts.length > 0 && !matchAt(pattern, text, at + 1);
      const other =
        (joined ? matchAt(JOINED_CUE, text, at) : null) ??
        (parts.length > 0 ? matchAt(PLAIN_CUE, text, at) : null) ??
        matchAt(ANYWHERE, text, at) ??
        matchAt(PUNCTUATION, text, at);
      if (!other) return null;
      between += other[0];
      at += other[0].length;
    }
  }
  return [...parts, between];
}

/** Finds the notes in a bracket that holds whole chords, with or without a cue. Otherwise null. */
export function readChords(text: string, german: boolean): ChordParts | null {
  if (text.startsWith('*') || DIRECTION.test(text)) return null;
  const pattern = german ? GERMAN_CHORD : CHORD;
  let parts = scan(text, pattern);
  if (!parts) {
    // Any words may come before a colon: "stop: G".
    const start = text.indexOf(':') + 1;
    const rest = start > 0 ? scan(text.slice(start), pattern) : null;
    parts = rest && rest.with(0, text.slice(0, start) + (rest[0] ?? ''));
  }
  return parts && parts.length > 1 ? parts : null;
}

export function notesOf(parts: ChordParts): string[] {
  return parts.filter((_, index) => index % 2 === 1);
}

export function transposeChords(parts: ChordParts, transposition: Transposition): string {
  return parts.map((part, i) => (i % 2 === 1 ? transposeNote(part, transposition) : part)).join('');
}

const KEY =
  /^([A-H](?:is|es|s|[#b♯♭]|[ -](?:flat|sharp))?)((?:m|mi|min|minor|maj|major|dur|moll)?(?!\p{L}).*)$/iu;

/** The key as the player sees it. One that cannot be read is followed by the steps. */
export function transposeKey(key: string, transposition: Transposition): string {
  if (transposition.steps === 0) return key;
  const chords = readChords(key, transposition.german);
  if (chords) return transposeChords(chords, transposition);
  const [, written, mode = ''] = KEY.exec(key) ?? [];
  if (!written) return `${key} ${stepsLabel(transposition.steps)}`.trim();
  const note = written.replace(/[ -]flat/i, 'b').replace(/[ -]sharp/i, '#');
  return transposeNote(note, transposition) + mode;
}
