import { PNG } from 'pngjs';

/** Whether there is red ink within a few pixels of each point. The test pages have no red. */
export async function inked(page, ...points) {
  const { data, width } = PNG.sync.read(await page.screenshot());
  return points.map(({ x, y }) => {
    for (let i = 0; i < 49; i++) {
      const at =
        ((Math.round(y) - 3 + Math.floor(i / 7)) * width + Math.round(x) - 3 + (i % 7)) * 4;
      if (data[at] > 140 && data[at + 1] < 125 && Math.abs(data[at + 1] - data[at + 2]) < 45)
        return true;
    }
    return false;
  });
}
