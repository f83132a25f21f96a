import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { App } from './support/app.ts';
import { pdf, photo } from './support/scores.ts';
import { installed, serve } from './support/server.ts';

test.use({ serviceWorkers: 'allow' });

test('acceptance 7: after one visit, everything works with no server', async ({
  page,
  context,
}) => {
  const server = await serve();
  await page
    .goto(server.url)
    .then(() => installed(page))
    .finally(server.stop);
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  await context.setOffline(true);
  await page.reload();

  const app = new App(page);
  await app.importSong('PDF file', await pdf('Score', ['red']));
  await app.importSong('Photo library', photo('green'), { Title: 'Photo' });
  await app.createGig({ Name: 'Gig' }, ['Score', 'Photo']);
  await app.play('Gigs', 'Gig');
  await app.shows('red');
  await app.press('ArrowRight');
  await app.shows('green');
});

test('an update waits for the next start', async ({ page, context }, info) => {
  const www = info.outputPath('www');
  cpSync('www', www, { recursive: true });
  const server = await serve(www);
  try {
    await page.goto(server.url);
    await installed(page);
    const app = new App(page);
    await app.importSong('PDF file', await pdf('Score', ['red', 'green']));
    await app.play('Songs', 'Score');
    let loads = 0;
    page.on('load', () => loads++);

    const index = readFileSync(`${www}/index.html`, 'utf8').replace('<title>', '<title>New ');
    const manifest = JSON.parse(readFileSync(`${www}/ngsw.json`, 'utf8'));
    manifest.hashTable[manifest.index] = createHash('sha1').update(index).digest('hex');
    writeFileSync(`${www}/index.html`, index);
    writeFileSync(`${www}/ngsw.json`, JSON.stringify(manifest));
    const other = await context.newPage();
    await expect(async () => {
      await other.goto(server.url);
      await other.waitForTimeout(1000);
      expect(await other.title()).toBe('New Setlist');
    }).toPass({ timeout: 60_000, intervals: [6000] });

    await app.press('ArrowRight');
    await app.shows('green/red');
    expect([loads, await page.title()]).toEqual([0, 'Setlist']);
  } finally {
    server.stop();
  }
});

test('a taken port is an error, not another port', ({ baseURL }) => {
  const env = { ...process.env, SETLIST_PORT: new URL(baseURL).port };
  const { status, stderr } = spawnSync(process.execPath, ['scripts/serve.js'], {
    env,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('is taken')]);
});
