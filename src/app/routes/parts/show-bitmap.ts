/** Hands a bitmap to a canvas without a copy. Null frees the one that it holds. */
export function showBitmap(canvas: HTMLCanvasElement, bitmap: ImageBitmap | null): void {
  // Given null, Chromium makes a blank image of the canvas's size, which takes 20 ms for a page.
  Object.assign(canvas, { width: bitmap?.width ?? 1, height: bitmap?.height ?? 1 });
  // An opaque context would be composited in software at a third of the speed.
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
}
