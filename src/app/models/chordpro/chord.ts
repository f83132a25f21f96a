import { stepsLabel, type Transposition, transposeNote } from './note';

/** A bracket's text, cut at its roots and bass notes, which are the parts at odd indexes. */
export type ChordParts = readonly string[];

// No text matches two of these, and their number is bounded, so matching cannot blow up.
const QUALITY = String.raw`[Mm]aj(?:or)?|MAJ|[Mm]in(?:or)?|mi(?!n)|[Mm]a(?=\d)|MA(?=\d)|[Mm](?![ai])|m(?=a[dlu])|[Dd]im|[Aa]ug|[Ss]us|[Aa]dd|alt|dom|(?:no|omit)(?= ?\d)|j(?=\d)|(?<![DG])o|o(?=7)|[°ºøØΔ∆△^+]`;
const DEGREE = String.raw`1[13]|[245679]|(?<=no|omit|add)3(?:rd)?|[-/#b♯♭](?=\d)|/(?=[#b♯♭]\d|add|sus|maj)`;
const SUFFIX = String.raw`(?:${QUALITY}|${DEGREE}|\((?:${QUALITY}|${DEGREE}|[, ]){1,8}\)){0,8}`;
const SIGNS = String.raw`##|bb(?!\d)|[#b♯♭]`;
const WORD_END = String.raw`(?![\p{L}\p{N}#♯♭])`;

function chordPattern(otherRoots: string): RegExp {
  // A small letter is a root only where the chord says that it is minor.
  const root = `${otherRoots}|[A-H](?:${SIGNS})?|[a-g][#b]?(?=m)`;
  const end = String.raw`(?:${WORD_END}|(?=x\d|x\b))`;
  return new RegExp(`(${root})(${SUFFIX})(?:/([a-h][#b♯♭]?))?${end}`, 'uy');
}
const CHORD = chordPattern('[ACDFG]is|[DG]es');
// In German a small letter is a minor chord. Elsewhere "As" and "Es" could be Asus and Esus.
const GERMAN_CHORD = chordPattern('[ACDFGacdfg]is|[DGdg]es|[AEae]s(?!us)|[a-h][#b]?');

/** What may stand anywhere among chords: no chord, and counts. */
const ANYWHERE = new RegExp(
  String.raw`(?:N\.?C\.?|[x×] ?\d*|\d+ ?(?:[x×]|st|nd|rd|th)?)${WORD_END}`,
  'iuy',
);
const CUE_WORDS =
  'hold|stop|pause|fermata|break|tacet|fade|out|mute|muted|let|ring|single|strum|once|stab|hit|push|' +
  'riff|lick|fill|run|slide|walk|up|down|barre|open|fret|bars?|beats?|or|to|then';
/** Cues that need no mark to set them off. They follow their chord: "Riff A" is a name. */
const PLAIN_CUE = new RegExp(String.raw`(?:${CUE_WORDS})${WORD_END}`, 'iuy');
/** A suffix that was typed after a space: "D sus4". */
const LOOSE_SUFFIX = new RegExp(String.raw`(?=\p{L})${SUFFIX}(?<=\S)${WORD_END}`, 'uy');
/** A cue that is joined to its chord: G-Hold, C_0003. A lettered section, B-Part, is no chord. */
const JOINED_CUE = /[-_](?!section|part|teil|cap+el+a|side|bow|string|tuning)[\p{L}\p{N}]+/iuy;
const PUNCTUATION = /[^\p{L}\p{N}]/uy;
/** Letters that only look like chords. */
const NO_CHORDS = /^\*|\bD\. ?[CS]\b|^(?:[Tt]uning|[Ss]inger|[Nn]ote|[Pp]art|[Ss]ection) ?:/;
/** What may come before the chords: any words and a colon, or a cue that plainly announces them. */
const LEAD_IN = /^(?:[^:]*:|end on |hold |(?:intro|outro|solo|vamp|turnaround) (?=\S+ \S))/i;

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
        (parts.length > 0
          ? (matchAt(PLAIN_CUE, text, at) ?? matchAt(LOOSE_SUFFIX, text, at))
          : null) ??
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
  if (NO_CHORDS.test(text)) return null;
  const pattern = german ? GERMAN_CHORD : CHORD;
  let parts = scan(text, pattern);
  if (!parts) {
    const start = LEAD_IN.exec(text)?.[0].length ?? 0;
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
  const note = (written.charAt(0).toUpperCase() + written.slice(1))
    .replace(/[ -]flat/i, 'b')
    .replace(/[ -]sharp/i, '#');
  return transposeNote(note, transposition) + mode;
}
