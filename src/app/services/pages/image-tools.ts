import { Injectable } from '@angular/core';
import { type Remote, transfer, wrap } from 'comlink';
import { sameSize, shrunkToFit, type Size } from '../../models/geometry';
import type { Stroke } from '../../models/stroke';
import type { ImageWorker } from './image.worker';

function startWorker(): Remote<ImageWorker> {
  return wrap(new Worker(new URL('./image.worker', import.meta.url), { type: 'module' }));
}

function handedOver(source: Blob | ImageBitmap): Blob | ImageBitmap {
  return source instanceof Blob ? source : transfer(source, [source]);
}

/** Image work off the main thread. A bitmap that is passed in is used up. */
@Injectable({ providedIn: 'root' })
export class ImageTools {
  // Encoding is slow, so it has a worker of its own and a page on its way to the screen never waits.
  private readonly decoder = startWorker();
  private encoder?: Remote<ImageWorker>;

  async shrink(source: Blob | ImageBitmap, box: Size): Promise<ImageBitmap> {
    if (source instanceof ImageBitmap && sameSize(shrunkToFit(source, box), source)) return source;
    return this.decoder.shrink(handedOver(source), box);
  }

  ink(strokes: readonly Stroke[], size: Size): Promise<ImageBitmap> {
    return this.decoder.ink(strokes, size);
  }

  async withInk(page: ImageBitmap, strokes: readonly Stroke[]): Promise<ImageBitmap> {
    if (strokes.length === 0) return page;
    const size = { width: page.width, height: page.height };
    return this.decoder.ink(strokes, size, transfer(page, [page]));
  }

  encode(source: Blob | ImageBitmap, box: Size, options: ImageEncodeOptions): Promise<Blob> {
    return (this.encoder ??= startWorker()).encode(handedOver(source), box, options);
  }
}
