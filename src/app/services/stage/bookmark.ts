import { Injectable } from '@angular/core';
import * as v from 'valibot';
import type { Position } from '../../models/page-turn';
import { parseJson } from '../storage/stored-copy';

const KEY = 'bookmark';
/** Longer than any break, and shorter than the time from one night's gig to the next. */
const KEPT_MS = 3 * 60 * 60 * 1000;
const Index = v.pipe(v.number(), v.integer(), v.minValue(0));
const BookmarkSchema = v.object({
  performance: v.string(),
  time: v.number(),
  at: v.object({ slot: Index, page: Index, half: v.boolean(), scroll: v.number() }),
});

/** The place in a running performance. It outlives the app, which a phone may close in a break. */
@Injectable({ providedIn: 'root' })
export class Bookmark {
  read(performance: string): Position | null {
    const stored = parseJson(localStorage.getItem(KEY) ?? '');
    if (!v.is(BookmarkSchema, stored) || stored.performance !== performance) return null;
    return Date.now() - stored.time < KEPT_MS ? stored.at : null;
  }

  write(performance: string, at: Position): void {
    try {
      localStorage.setItem(KEY, JSON.stringify({ performance, time: Date.now(), at }));
    } catch {
      // The page must turn even if the place cannot be kept.
    }
  }

  clear(): void {
    localStorage.removeItem(KEY);
  }
}
