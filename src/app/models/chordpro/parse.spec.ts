import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { passSeconds, steppedSpeed } from './auto-scroll';
import { blocksOf, bracketText, readsRightToLeft } from './chart';
import { decodeChart } from './chart-file';
import { followDetails } from './details';
import { parseChart } from './parse';
import { textParts } from './text-parts';
import { endsMidWord } from './words';

/** One line a row, a tone up. ">" marks a chorus, [a chord] moved and <a remark> did not. */
function sheet(text) {
  const { rows, german } = parseChart(text);
  const show = ({ bracket, text }) => {
    const name = bracket && bracketText(bracket, { steps: 2, accidental: 'sharp', german });
    return (!bracket ? '' : bracket.chords ? `[${name}]` : `<${name}>`) + text;
  };
  return rows.map(({ kind, chorus, words }) =>
    `${chorus ? '>' : ''}${kind} ${words.flat().map(show).join('')}`.trim(),
  );
}

test.each([
  ['chords over words', 'Ri[C]ver [*soft]runs [Tag]', ['lyrics Ri[D]ver <soft>runs <Tag>']],
  ['chords alone', '[C] [ G ]', ['chords [D] [A]']],
  ['a rhythm', '| [C] / / | [G] / / | x2', ['chords | [D] / / | [A] / / | x2']],
  ['empty and open brackets', 'a[]b [C d', ['lyrics ab [C d']],
  [
    'every line end',
    'a\r\nb\rc\n\n\n\u00a0\nd\u2028e\n',
    ['lyrics a', 'lyrics b', 'lyrics c', 'gap', 'lyrics d', 'lyrics e'],
  ],
  ['hidden lines', '\ufeff# note\n  {x_y: 1}\n{define C frets 1}\n{np}\nNo. #9', ['lyrics No. #9']],
  [
    'comments',
    '{c:a}\n{CI b}\n{comment_box: on [C]}\n{highlight: {d}}',
    ['comment a', 'comment b', 'comment on [D]', 'comment {d}'],
  ],
  [
    'labels',
    "{capo 2}\n{capo: 0}\n{chorus}\n{chorus: Last}\n{sov label='V 2'}",
    ['label Capo 2', 'label Chorus', 'label Chorus Last', 'gap', 'label V 2'],
  ],
  [
    'a chorus',
    'a\n{Start of Chorus}\nb\n{eoc}\nc',
    ['lyrics a', 'gap', '>lyrics b', 'gap', 'lyrics c'],
  ],
  ['a chorus left open', '{soc}\na\n{sob}\nb', ['>lyrics a', 'gap', 'label Bridge', 'lyrics b']],
  [
    'directives beside text',
    '{soc}{c: All}\n[C]la {twice}{eoc}',
    ['>comment All', '>lyrics [D]la {twice}'],
  ],
  ['a tab in a chorus', '{soc}\n{sot}\n#e|-[C]-|\n{eot}\n[C]a', ['>tab #e|-[C]-|', '>lyrics [D]a']],
  ['ABC', '{start_of_abc}\n{c}[CEG]2\n{g}\n{end_of_abc}', ['tab {c}[CEG]2', 'tab {g}']],
  ['a grid', '{sog: 4x4}\n|:C . G7~F|N.C. %:|\n{eog}', ['grid |:[D] . [A7]~[G]|N.C. %:|']],
  ['a change of key', '{key: C}\n[C]a\n{key: D}', ['lyrics [D]a', 'label Key [E]']],
  ['a second song', '{t: One}\na\n{ns}\n{t: Two}\nb', ['lyrics a', 'gap', 'title Two', 'lyrics b']],
  ['an H later in the song', '[B]a [A]b [D/H]c', ['lyrics [C]a [H]b [E/C#]c']],
])('%s', (_, text, rows) => expect(sheet(text)).toEqual(rows));

test.each([
  ['{ TITLE Slow: Fast }\n{artist: Us}', { title: 'Slow: Fast', remarks: 'Us' }],
  ['{artist: Us}\n{st: Live}', { remarks: 'Live' }],
  [
    '{meta: key [F#m]}\n{meta tempo 1/4 = 72.4}\n{time: 3 / 4}',
    { key: 'F#m', tempoBpm: 72, timeSig: '3/4' },
  ],
  ['{tempo: slowly}\n{time: free}', { tempoBpm: null, timeSig: '' }],
  ['{t: One}\na\n{t: Two}\n{key: G}', { title: 'One', key: '' }],
  ['{constructor}\n{__proto__: x}', { title: '' }],
])('the details of %j', (text, details) => expect(parseChart(text).details).toMatchObject(details));

test('a field follows its directive until the user gives it a value of their own', () => {
  const said = { title: 'A', key: 'G', tempoBpm: '', timeSig: '3/4', remarks: '' };
  const form = { ...said, title: 'Mine' };
  const { details } = parseChart('{t: B}{key: D}{tempo: 80}');
  expect(followDetails(form, said, details).form).toEqual({ ...form, key: 'D', tempoBpm: '80' });
});

test('no lyric is lost', async () => {
  const lyric = fc.oneof(fc.stringMatching(/^[a-zé語'!,<&]{1,12}$/), fc.constant('🎷'.repeat(300)));
  const between = fc.constantFrom(
    '',
    ' ',
    '\t',
    '\u00a0',
    '\n',
    '\r',
    '\r\n',
    '[G]',
    '[Bridge]',
    '[]',
    '\n{soc}\n',
    '{eoc}',
    '\n# x\n',
  );
  await fc.assert(
    fc.property(fc.array(fc.tuple(lyric, between), { maxLength: 300, size: 'max' }), (pieces) => {
      const { rows } = parseChart(pieces.flat().join(''));
      const shown = blocksOf(rows).flatMap((block) =>
        block.rows.flatMap((row) => row.words.flat()),
      );
      expect(shown.every(({ text }) => text.isWellFormed())).toBe(true);
      expect(
        shown
          .map(({ text }) => text)
          .join('')
          .replace(/\s/g, ''),
      ).toBe(pieces.map(([text]) => text).join(''));
    }),
    { numRuns: 60 },
  );
});

test('no text makes the parser throw', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'[]{}():#/\n H', 'sot', 'sog', 'meta ', 'key', 'Am'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  await fc.assert(
    fc.property(
      fc.string({ unit, size: 'large' }),
      (text) => void expect(() => sheet(text)).not.toThrow(),
    ),
  );
});

test.each([
  '[',
  '{',
  '{}',
  '(',
  ' ',
  'x',
  '[C]',
  '{meta ',
  '\n',
  '[Cmaj7maj7maj7maj7maj7maj7maj7maj7maj7x]',
])('a megabyte of %j makes blocks of bounded size', (unit) => {
  const { rows } = parseChart(`a${unit.repeat(2 ** 20 / unit.length)}b`);
  const sizes = blocksOf(rows).map((block) => block.rows.flatMap((row) => row.words.flat()).length);
  expect(Math.max(...sizes)).toBeLessThan(5000);
});

test('the parts of a long text join up to the text', () => {
  for (const unit of ['[G]a line\r\n', '🎷x']) {
    const text = unit.repeat(25_000);
    const parts = textParts(text);
    expect([
      parts.length > 2,
      parts.join('') === text,
      parts.every((p) => p.isWellFormed()),
    ]).toEqual([true, true, true]);
  }
});

test.each([
  ['Latin-1', [0x63, 0xe9, 0x20]],
  ['UTF-16 with a mark', [0xff, 0xfe, 0x61, 0]],
  ['UTF-16 without one', [0x61, 0, 0x62, 0]],
])('%s is refused', (_, bytes) =>
  expect(() => decodeChart(new Uint8Array(bytes))).toThrow('UTF-8'),
);

test.each([
  [null, '', 1, 180],
  [null, '', 2, 90],
  [120, '', 1, 12],
  [60, '3/4', 1, 18],
  [60, '3+2/8', 0.5, 60],
])('at %j BPM in %j and speed %d, three lines take %d s', (tempoBpm, timeSig, speed, seconds) => {
  const { linesOfMusic } = parseChart('{t: x}\n[Intro]\n[G] [C]\n\n{c: softly}\n[G]one\ntwo');
  expect(passSeconds({ tempoBpm, timeSig }, linesOfMusic, speed)).toBe(seconds);
});

test.each([
  [1, 1, 1.1],
  [1, -1, 0.9],
  [4, 1, 4],
  [0.25, -1, 0.25],
])('speed %d by %i is %d', (from, by, to) => {
  expect(steppedSpeed(from, by)).toBe(to);
});

test.each([
  ['[Cmaj7]a[D]gain', 'a-gain'],
  ['[C]é[D][Em]té', 'é-té'],
  ['[C]sun-[D]set', 'sun-set'],
  ["[C]o'[D]er", "o'-er"],
  ['[C]De[D]\u00ado', 'De-\u00ado'],
  ['[C]我[D]们', '我们'],
  ['[C][D]word', 'word'],
  ['[C]end[D]', 'end'],
  ['[C]end[D], then', 'end, then'],
  ['[C]a [D]word', 'a word'],
])('a gap in %s reads as %s', (line, expected) => {
  const shown = parseChart(line).rows[0].words.flatMap((word) =>
    word.map(({ text }, index) => text + (endsMidWord(word, index) ? '-' : '')),
  );
  expect(shown.join('')).toBe(expected);
});

test.each([
  ['[Am]אחת [G]שתיים', true],
  ['1. [Am]واحد one', true],
  ['{c: לאט}', true],
  ['[Am]one אחת', false],
  ['[Am] [G]', false],
  ['{sot}\nאחת', false],
])('%s reads right to left: %s', (line, expected) => {
  expect(readsRightToLeft(parseChart(line).rows.at(-1))).toBe(expected);
});
