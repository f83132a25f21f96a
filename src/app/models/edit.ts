import { sameValue } from './fields';
import { Problem } from './problem';

/** What a form saves. */
export interface Edit<T> {
  /** The record as the form opened it, or null for a new one. */
  readonly base: T | null;
  readonly edited: T;
  /** Set once the user has been told of a conflict and saves again. */
  readonly overwrite?: boolean;
}

/**
 * Applies only the fields that the form changed, so that it does not undo what another tab saved
 * meanwhile. A field that both changed is a conflict.
 */
export function mergeEdit<T extends object>(current: T, { base, edited, overwrite }: Edit<T>): T {
  const merged = { ...current };
  for (const field of Object.keys(edited) as (keyof T)[]) {
    if (base && sameValue(base[field], edited[field])) continue;
    const changedElsewhere = base && !sameValue(base[field], current[field]);
    if (changedElsewhere && !overwrite && !sameValue(current[field], edited[field])) {
      throw new Problem(
        'conflict',
        'This was also changed in another tab. Save again to keep your version instead.',
      );
    }
    merged[field] = edited[field];
  }
  return merged;
}
