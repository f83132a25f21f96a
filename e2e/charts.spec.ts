import { PHONE } from './support/browser.ts';
import { listFiles, readText, settled } from './support/disk.ts';
import { chart, file, pdf, photo, verses } from './support/scores.ts';
import { expect, test } from './support/test.ts';

const chords = (app) => app.page.getByTestId('chord');
const scroller = (app) => app.page.getByRole('region', { name: 'Chart' });
/** How far the chart has scrolled, and how far it can, to a fraction of a pixel. */
const place = (app) =>
  scroller(app).evaluate((view) => ({
    top: view.getBoundingClientRect().top - view.firstElementChild.getBoundingClientRect().top,
    range: view.firstElementChild.offsetHeight - view.clientHeight,
    screen: view.clientHeight,
  }));

test('acceptance 2: a transposition moves chords and key, and is remembered', async ({
  app,
  page,
}) => {
  const text = '{title: Up}\r\n{key: G}\r\n[G]one [D/F#]two [Em]three [N.C.]';
  await app.importSong('ChordPro file', chart('x', text), { Title: 'Two up' });
  await app.play('Songs', 'Two up');
  for (const name of ['Transpose', 'Sharps', 'Up', 'Up']) await app.button(name).click();
  await expect(chords(app)).toHaveText(['A', 'E/G#', 'F#m']);
  await expect(page.getByTestId('key')).toHaveText('A');

  await app.button('Flats').click();
  await app.button('Down').click();
  await settled(page);
  await page.reload();
  await expect(chords(app)).toHaveText(['Ab', 'Eb/G', 'Fm']);
  await app.button('Transpose').click();
  await app.button('Reset').click();
  await expect(chords(app)).toHaveText(['G', 'D/F#', 'Em']);
  expect(await readText(page, (await listFiles(page, '/DATA/files'))[0])).toBe(text);
});

test('import fills the details, and refuses what is not UTF-8 text', async ({ app, page }) => {
  await app.pick('ChordPro file', [
    file('Ferry.anything', '{st: Slowly}\n{KEY Dm}\n{tempo 66}\n{time: 6/8}\n[Dm]la'),
    chart('latin', Buffer.from('café', 'latin1')),
    chart('wide', Buffer.from('words', 'utf16le')),
    chart('blank', '\ufeff\n'),
    chart('huge', 'x'.repeat(2 ** 20 + 1)),
  ]);
  await expect(page.getByRole('alertdialog')).toContainText(
    /Couldn't read this file.*latin\.cho”\n.*UTF-8.*\n+“wide\.cho”\n.*UTF-8.*\n+“blank\.cho”\n.*empty.*\n+“huge\.cho”\n.*1 MB/,
  );
  await app.answer('OK');
  await expect(page.getByRole('listitem')).toHaveText([/Ferry.*Dm · 66 BPM · 6\/8 · Slowly/]);
});

test('new text is previewed as it is typed, stays text, and can be edited later', async ({
  app,
  page,
}) => {
  await app.button('Import').click();
  await app.answer('New ChordPro text');
  await app.field('ChordPro text').pressSequentially('{t: Notes}\n[Am]<img src=x>');
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Am<img src=x>');
  await expect(app.field('Title')).toHaveValue('Notes');
  await app.save();

  await app.edit('Songs', 'Notes');
  await app.fill({ 'ChordPro text': 'x'.repeat(2 ** 20 + 1) });
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('larger than 1 MB');
  await app.button('Back').click();
  await app.answer('Discard');

  await app.edit('Songs', 'Notes');
  await app.fill({ 'ChordPro text': '{t: Notes}\nCount in on three' });
  await app.save();
  await app.play('Songs', 'Notes');
  await expect(app.sheet).toHaveText('Count in on three');
  await expect.poll(() => listFiles(page, '/DATA/files')).toHaveLength(1);
});

test('a chart of nearly 1 MB is edited in parts and read to its end', async ({ app, page }) => {
  const text = verses(23_000);
  await app.pick('ChordPro file', chart('Long', text));
  await app.button('Next part').click();
  await expect(app.text(/Part 2 of/)).toBeVisible();
  const part = await app.field('ChordPro text').inputValue();
  await app.field('ChordPro text').press('Control+Home');
  await page.keyboard.type('New ');
  await app.save();
  expect(
    (await readText(page, (await listFiles(page, '/DATA/files'))[0])) ===
      text.replace(part, `New ${part}`),
  ).toBe(true);

  await app.play('Songs', 'Long');
  await expect(chords(app).first()).toBeVisible();
  await expect(scroller(app)).not.toHaveAttribute('data-only');
  await scroller(app).evaluate((view) => (view.scrollTop = view.scrollHeight / 2));
  await expect(app.sheet).toContainText(/Line 11\d\d\d /);
  await scroller(app).evaluate((view) => (view.scrollTop = view.scrollHeight));
  await expect(page.locator('.row').last()).toContainText('23000');
  expect(await chords(app).count()).toBeLessThan(5000);
});

test('after a paste that is cut into parts, typing goes on where it ended', async ({
  app,
  page,
}) => {
  await app.pick('ChordPro file', chart('Song', 'The end'));
  await app.field('ChordPro text').press('Control+Home');
  await app.field('ChordPro text').evaluate(
    (box, pasted) => {
      box.setRangeText(pasted, 0, 0, 'end');
      box.dispatchEvent(new Event('input'));
    },
    `${verses(2000)}\n`,
  );
  await expect(app.text('Part 3 of 3')).toBeVisible();
  await page.keyboard.type('Typed. ');
  await expect(app.field('ChordPro text')).toHaveValue(/Line 2000 .*\nTyped\. The end$/);
});

test('on a phone, chords never overlap or leave the screen at any zoom', async ({ app, page }) => {
  await page.setViewportSize(PHONE);
  const text =
    '[Cmaj7/G]a[F#m7b5]b[Bbsus4][Eb]c and a line that is long enough to [Am]wrap more than [G7(Hold)]once\n[C][G][Am][F]';
  await app.importSong('ChordPro file', chart('Dense', text));
  await app.play('Songs', 'Dense');
  let height = 0;
  for (const notches of [0, 5, 3]) {
    await app.zoom(notches);
    await expect
      .poll(async () => (await chords(app).first().boundingBox()).height)
      .toBeGreaterThan(height);
    const boxes = await chords(app).evaluateAll((all) =>
      all.map((c) => c.getBoundingClientRect().toJSON()),
    );
    const overlap = (a, b) =>
      a !== b &&
      a.left < b.right &&
      b.left < a.right &&
      a.top < b.bottom - 1 &&
      b.top < a.bottom - 1;
    expect(boxes.filter((a) => a.right > PHONE.width || boxes.some((b) => overlap(a, b)))).toEqual(
      [],
    );
    height = boxes[0].height;
  }
});

test('right-to-left lyrics keep their order, with each chord over its word', async ({
  app,
  page,
}) => {
  await app.importSong('ChordPro file', chart('Song', '[Am]אחת שתיים [G]שלוש ארבע [C#]חמש'));
  await app.play('Songs', 'Song');
  await expect(chords(app)).toHaveText(['Am', 'G', 'C#']);
  const rightEdges = (parts) =>
    parts.evaluateAll((all) => all.map((part) => Math.round(part.getBoundingClientRect().right)));
  const words = await rightEdges(page.locator('.word'));
  expect(words).toEqual(words.toSorted((a, b) => b - a));
  expect(await rightEdges(chords(app))).toEqual([words[0], words[2], words[4]]);
});

test('a mixed gig plays through in both directions', async ({ app }) => {
  await app.importSong('PDF file', await pdf('Score', ['red']));
  await app.importSong('Photo library', photo('green'), { Title: 'Photo' });
  await app.pick('ChordPro file', [chart('Long', verses(30)), chart('Short', 'Just this')]);
  await app.createGig({ Name: 'Gig' }, ['Score', 'Long', 'Short', 'Photo']);
  await app.play('Gigs', 'Gig');

  const scrolledTo = (top) => async () => {
    await expect(app.position).toHaveText('2/4');
    await expect
      .poll(async () => {
        const at = await place(app);
        return Math.abs(at.top - top(at));
      })
      .toBeLessThan(1);
  };
  const stops = [
    () => app.shows('red'),
    scrolledTo(() => 0),
    scrolledTo(({ screen }) => screen * 0.8),
    scrolledTo(({ range }) => range),
    () => expect(app.sheet).toHaveText('Just this'),
    () => app.shows('green'),
  ];
  for (const [key, checks] of [
    ['ArrowRight', stops],
    ['ArrowLeft', stops.toReversed()],
  ]) {
    for (const check of checks) {
      await check();
      await app.press(key);
    }
  }
});

for (const [spare, presses] of [
  [4, 1],
  [-4, 2],
]) {
  test(`a chart with ${spare} px to spare is left after ${presses} press(es)`, async ({
    app,
    page,
  }) => {
    // On a phone the text's size follows the width alone.
    await page.setViewportSize(PHONE);
    await app.pick('ChordPro file', [chart('First', verses(6)), chart('Second', 'Just this')]);
    await app.createGig({ Name: 'Gig' }, ['First', 'Second']);
    await app.play('Gigs', 'Gig');
    await expect(chords(app).first()).toBeVisible();
    const [text, sheet] = [page.locator('app-chart-sheet'), app.sheet];
    const foot = (part) => part.boundingBox().then(({ y, height }) => y + height);
    const room = Math.round((await foot(sheet)) - (await foot(text)));
    await page.setViewportSize({ ...PHONE, height: PHONE.height - room + spare });

    for (const [key, from, to] of [
      ['ArrowRight', '1/2', '2/2'],
      ['ArrowLeft', '2/2', '1/2'],
    ]) {
      await expect(app.position).toHaveText(from);
      await app.press(key, presses);
      await expect(app.position).toHaveText(to);
    }
    await expect.poll(async () => (await place(app)).top).toBe(0);
  });
}

test.describe('auto-scroll, on a clock that the test moves', () => {
  test.use({ ownClock: true });

  async function open(app, text) {
    await app.importSong('ChordPro file', chart('Song', text));
    await app.play('Songs', 'Song');
    await expect(chords(app).first()).toBeVisible();
    await app.pauseClock(2000);
  }
  async function run(app, seconds) {
    await app.page.clock.runFor(50);
    await app.page.clock.fastForward(seconds * 1000);
    await app.page.clock.runFor(50);
    const { top, range } = await place(app);
    return top / range;
  }

  for (const [directives, seconds] of [
    ['', 180],
    ['{tempo: 120}\n{time: 3/4}\n', 120],
  ]) {
    test(`a pass takes ${seconds} s, however many frames are dropped`, async ({ app }) => {
      await open(app, directives + verses(40));
      await app.button('Auto-scroll').click();
      expect(await run(app, seconds / 2)).toBeCloseTo(0.5, 2);
      expect(await run(app, seconds * 0.49)).toBeLessThan(1);
      expect(await run(app, seconds * 0.02)).toBeCloseTo(1, 3);
      await expect(app.button('Auto-scroll')).toHaveAttribute('aria-pressed', 'false');
    });
  }

  test('the slowest speed moves on every frame, a touch pauses, and the speed is kept', async ({
    app,
    page,
  }) => {
    await open(app, verses(40));
    await app.button('Scroll speed').click();
    await page.clock.runFor(50);
    for (let i = 0; i < 9; i++) await app.button('Slower').click();
    await app.button('Auto-scroll').click();
    await run(app, 10);
    for (let frame = 0; frame < 10; frame++) {
      const before = (await place(app)).top;
      await page.clock.runFor(32);
      const step = (await place(app)).top - before;
      expect(step > 0 && step < 0.5).toBe(true);
    }
    await page.mouse.click(...Object.values(await app.at(0.9, 0.7)));
    expect(await run(app, 0)).toBe(await run(app, 30));
    expect(await run(app, 0)).toBeLessThan(0.02);

    await page.clock.resume();
    await settled(page);
    await page.reload();
    await app.button('Scroll speed').click();
    await expect(app.text('12:00 top to bottom')).toBeVisible();
  });
});

test.describe('while the screen is not redrawn', () => {
  test.use({ ownClock: true });

  test('a second press scrolls the chart that the first one opened', async ({ app, page }) => {
    await app.pick('ChordPro file', [
      chart('Short', 'Just this'),
      chart('Long', verses(60)),
      chart('Last', 'The end'),
    ]);
    await app.createGig({ Name: 'Gig' }, ['Short', 'Long', 'Last']);
    await app.play('Gigs', 'Gig');
    await expect(app.sheet).toHaveText('Just this');
    await settled(page);
    await app.pauseClock(10_000);
    await app.press('ArrowRight');
    await app.press('PageDown');
    await page.clock.resume();
    await expect.poll(async () => (await place(app)).top).toBeGreaterThan(500);
    await expect(app.position).toHaveText('2/3');
  });
});
