export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export type Rect = Point & Size;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** In whole pixels, and never empty. */
export function scaled(size: Size, factor: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * factor)),
    height: Math.max(1, Math.round(size.height * factor)),
  };
}

export function scaleToFit(size: Size, box: Size): number {
  return Math.min(box.width / size.width, box.height / size.height);
}

export function fitted(size: Size, box: Size): Size {
  return scaled(size, scaleToFit(size, box));
}

export function shrunkToFit(size: Size, box: Size): Size {
  return scaled(size, Math.min(1, scaleToFit(size, box)));
}

export function shrunkToArea(size: Size, pixels: number): Size {
  return scaled(size, Math.min(1, Math.sqrt(pixels / (size.width * size.height))));
}

export function sameSize(a: Size, b: Size): boolean {
  return a.width === b.width && a.height === b.height;
}
