import { Injectable } from '@angular/core';
import type { Direction } from '../../models/page-turn';
import { DEFAULT_PEDAL_KEYS, directionOf, keyName, PressFilter } from '../../models/pedal';

function isTyping(event: KeyboardEvent): boolean {
  const [target] = event.composedPath();
  if (target instanceof HTMLTextAreaElement) return true;
  return target instanceof HTMLInputElement && ['text', 'search', 'number'].includes(target.type);
}

/** A pedal is a keyboard. Its keys are taken before any control sees them, except a text field. */
@Injectable({ providedIn: 'root' })
export class Pedal {
  /** Reports each deliberate press until the returned function is called. */
  listen(onPress: (direction: Direction) => void): () => void {
    const filter = new PressFilter();
    const handle = (event: KeyboardEvent) => {
      if (event.ctrlKey || event.metaKey || event.altKey || isTyping(event)) return;
      const key = keyName(event);
      const direction = directionOf(DEFAULT_PEDAL_KEYS, key);
      if (!direction) return;
      // The release is taken too, or Space would press the focused button.
      event.preventDefault();
      event.stopImmediatePropagation();
      if (event.type === 'keyup') filter.release(key, event.timeStamp);
      else if (filter.press(key, event.timeStamp, event.repeat)) onPress(direction);
    };
    const stop = new AbortController();
    const options = { capture: true, signal: stop.signal };
    window.addEventListener('keydown', handle, options);
    window.addEventListener('keyup', handle, options);
    return () => stop.abort();
  }
}
