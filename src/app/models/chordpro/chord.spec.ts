import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { notesOf, readChords, transposeChords, transposeKey } from './chord';
import { pitchOf, stepped } from './note';

function move(text, steps, accidental = 'sharp', german = false) {
  const parts = readChords(text, german);
  return parts && transposeChords(parts, { steps, accidental, german });
}

test.each([
  ['C', 'D'],
  ['Bb/D', 'C/E'],
  ['D/f#', 'E/G#'],
  ['f#m7', 'G#m7'],
  ['Gx2', 'Ax2'],
  ['G2x', 'A2x'],
  ['D sus4', 'E sus4'],
  ['A minor', 'B minor'],
  ['Cmajor', 'Dmajor'],
  ['G walk down', 'A walk down'],
  ['G 3rd fret', 'A 3rd fret'],
  ['Intro G D', 'Intro A E'],
  ['End on G', 'End on A'],
  ['E♭7', 'F7'],
  ['Fb', 'F#'],
  ['F##', 'A'],
  ['Abb9', 'A#b9'],
  ['Amaj7', 'Bmaj7'],
  ['Ami', 'Bmi'],
  ['Amadd9', 'Bmadd9'],
  ['Ammaj7', 'Bmmaj7'],
  ['Am(maj7)/G#', 'Bm(maj7)/A#'],
  ['C-7', 'D-7'],
  ['C7+', 'D7+'],
  ['Co7', 'Do7'],
  ['Cø', 'Dø'],
  ['Cj7', 'Dj7'],
  ['C7alt', 'D7alt'],
  ['Cno3', 'Dno3'],
  ['C7(b9,#11)', 'D7(b9,#11)'],
  ['C7/b9', 'D7/b9'],
  ['C6/9/E', 'D6/9/F#'],
  ['C13sus4', 'D13sus4'],
  ['/G', '/A'],
  ['C(let it ring)', 'D(let it ring)'],
  ['C (A cappella)', 'D (A cappella)'],
  ['C-Slide', 'D-Slide'],
  ['C riff', 'D riff'],
  ['C x2', 'D x2'],
  ['C...', 'D...'],
  ['C!', 'D!'],
  ['C N.C.', 'D N.C.'],
  ['C(G)', 'D(A)'],
  ['C-G-Am', 'D-A-Bm'],
  ['Part A: C G', 'Part A: D A'],
  ['||: C | G :||', '||: D | A :||'],
])('[%s] up a tone is [%s]', (text, expected) => expect(move(text, 2)).toBe(expected));

test.each([
  'Chorus',
  'Bridge 2',
  'Coda',
  'Fine',
  'End',
  'Drums',
  'Bass',
  'Ad lib',
  'All',
  'Go',
  'Do',
  'Emma',
  'Dom',
  'D.C.',
  'D.C. al Fine',
  'D. S.',
  'N.C.',
  'NC',
  'x2',
  'Verse A',
  'A section',
  'B-Part',
  'A-cappella',
  'Riff A',
  'to B',
  'Chorus (A)',
  '(A cappella)',
  'A: Verse',
  'A1',
  '*G',
  '|',
  'Capo 2',
  'Tuning: D A D G A D',
  'Solo A',
  'A tempo',
  'a',
  'amen',
  'hm',
  'A no',
])('[%s] never moves', (text) => expect(move(text, 2)).toBeNull());

test.each([
  ['H7', 1, 'sharp', 'C7'],
  ['B', 1, 'sharp', 'H'],
  ['A', 1, 'flat', 'B'],
  ['A', 1, 'sharp', 'A#'],
  ['Bb', 2, 'flat', 'C'],
  ['a', 2, 'flat', 'h'],
  ['fis', 1, 'flat', 'g'],
  ['Fism', 1, 'flat', 'Gm'],
  ['Es', 1, 'flat', 'E'],
  ['Esus4', 1, 'flat', 'Fsus4'],
])('in German naming %s by %i with %ss is %s', (text, steps, accidental, expected) => {
  expect(move(text, steps, accidental, true)).toBe(expected);
});

test.each([
  ['Em', 'F#m'],
  ['G major', 'A major'],
  ['a minor', 'B minor'],
  ['B flat', 'C'],
  ['Es-Dur', 'F-Dur'],
  ['D dorian', 'E dorian'],
  ['Do', 'Do +2'],
  ['Any', 'Any +2'],
  ['', '+2'],
])('the key %j up a tone is %j', (key, expected) => {
  expect(transposeKey(key, { steps: 2, accidental: 'sharp', german: false })).toBe(expected);
});

test.each([
  [0, 1, 1],
  [11, 1, 0],
  [-11, -1, 0],
  [0, -1, -1],
])('%i stepped by %i is %i', (from, by, to) => {
  expect(stepped(from, by)).toBe(to);
});

test('up then down restores every pitch, and the suffix is kept to the letter', async () => {
  const note = fc
    .tuple(fc.constantFrom(...'ABCDEFG'), fc.constantFrom('', '#', 'b', '♯', '♭'))
    .map((n) => n.join(''));
  const suffix = fc.constantFrom(
    '',
    'm',
    '7',
    'maj7',
    'm7b5',
    'sus4',
    'add9',
    '6/9',
    '7(#9)',
    '°',
    'dim',
    '*',
    '(Hold)',
  );
  const accidental = fc.constantFrom('sharp', 'flat');
  await fc.assert(
    fc.property(
      note,
      suffix,
      note,
      fc.integer({ min: 1, max: 11 }),
      accidental,
      fc.boolean(),
      (root, quality, bass, steps, spelling, german) => {
        const written = `${root}${quality}/${bass}`;
        const pitches = (text) =>
          notesOf(readChords(text, german)).map((name) => pitchOf(name, german));
        const up = move(written, steps, spelling, german);
        expect(pitches(up)).toEqual(pitches(written).map((pitch) => (pitch + steps) % 12));
        expect(pitches(move(up, -steps, spelling, german))).toEqual(pitches(written));
        expect(readChords(up, german)[2]).toBe(`${quality}/`);
        expect(move(written, 0, spelling, german)).toBe(written);
      },
    ),
  );
});
