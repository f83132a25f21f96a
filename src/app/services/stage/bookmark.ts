import { Injectable } from '@angular/core';
import * as v from 'valibot';
import type { Position } from '../../models/page-turn';
import { parseJson } from '../storage/stored-copy';

const KEY = 'bookmark';
const Index = v.pipe(v.number(), v.integer(), v.minValue(0));
const BookmarkSchema = v.object({
  performance: v.string(),
  at: v.object({ slot: Index, page: Index, half: v.boolean(), scroll: v.number() }),
});

/** The place in a running performance. It outlives a reload of the tab, and nothing more. */
@Injectable({ providedIn: 'root' })
export class Bookmark {
  read(performance: string): Position | null {
    const stored = parseJson(sessionStorage.getItem(KEY) ?? '');
    return v.is(BookmarkSchema, stored) && stored.performance === performance ? stored.at : null;
  }

  write(performance: string, at: Position): void {
    try {
      sessionStorage.setItem(KEY, JSON.stringify({ performance, at }));
    } catch {
      // The page must turn even if the place cannot be kept.
    }
  }

  clear(): void {
    sessionStorage.removeItem(KEY);
  }
}
