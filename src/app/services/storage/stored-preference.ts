import { signal, type WritableSignal } from '@angular/core';
import { Preferences } from '@capacitor/preferences';
import * as v from 'valibot';
import { asProblem, Problem } from '../../models/problem';
import { WRITE_FAILED } from './file-store';
import { FORMAT, isNewer, NEWER, parseJson } from './stored-copy';

/** A small value in the system's preferences, with a format version. */
export class StoredPreference<T> {
  readonly value: WritableSignal<T>;
  /** Why the default is in use, if something else was stored. */
  readonly unreadable = signal<Problem | null>(null);

  constructor(
    private readonly key: string,
    private readonly schema: v.GenericSchema<unknown, T>,
    private readonly initial: T,
  ) {
    this.value = signal(initial);
  }

  async load(): Promise<void> {
    try {
      await navigator.locks.request(this.key, () => this.read());
    } catch (error) {
      this.unreadable.set(asProblem(error, 'storage', 'The storage is unreadable.'));
    }
  }

  /** Applies the change to what is stored now, which another tab may have changed. */
  async change(apply: (value: T) => T): Promise<Problem | null> {
    try {
      await navigator.locks.request(this.key, async () => {
        await this.read();
        const value = apply(this.value());
        await Preferences.set({ key: this.key, value: JSON.stringify({ format: FORMAT, value }) });
        this.value.set(value);
        this.unreadable.set(null);
      });
      return null;
    } catch (error) {
      return asProblem(error, 'storage', WRITE_FAILED);
    }
  }

  private async read(): Promise<void> {
    const { value: text } = await Preferences.get({ key: this.key });
    const stored = text === null ? { value: this.initial } : parseJson(text);
    if (isNewer(stored)) throw new Problem('newer', NEWER);
    const parsed = v.safeParse(v.object({ value: this.schema }), stored);
    this.value.set(parsed.success ? parsed.output.value : this.initial);
    this.unreadable.set(parsed.success ? null : new Problem('damaged', 'They were damaged.'));
  }
}
