import { Component, effect, ElementRef, inject, viewChild } from '@angular/core';
import { Metronome } from '../../services/stage/metronome';

const FLASH_MS = 110;

/** Flashes with the click. The compositor runs it, so it too keeps time through a busy moment. */
@Component({
  selector: 'app-beat-flash',
  template: '<i #beat></i><i #accent class="accent"></i>',
  styles: `
    :host {
      position: relative;
      flex: none;
      width: 36px;
      height: 36px;
      background: var(--raised);
    }
    i {
      position: absolute;
      inset: 7px;
      background: var(--text);
      opacity: 0;
    }
    .accent {
      inset: 0;
      background: var(--hot);
    }
  `,
  host: { 'aria-hidden': 'true', '[hidden]': '!metronome.running()' },
})
export class BeatFlash {
  private readonly beat = viewChild.required<ElementRef<HTMLElement>>('beat');
  private readonly accent = viewChild.required<ElementRef<HTMLElement>>('accent');

  protected readonly metronome = inject(Metronome);

  constructor() {
    effect((onCleanup) => {
      const pulse = this.metronome.heard();
      if (!pulse) return;
      const flash = ({ nativeElement }: ElementRef<HTMLElement>, beats: number) => {
        const duration = (beats * 60_000) / pulse.bpm;
        const keyframes = {
          opacity: [1, 0, 0],
          offset: [0, FLASH_MS / duration, 1],
          easing: 'step-end',
        };
        const animation = nativeElement.animate(keyframes, { duration, iterations: Infinity });
        animation.startTime = pulse.origin * 1000;
        onCleanup(() => animation.cancel());
      };
      flash(this.beat(), 1);
      flash(this.accent(), pulse.beatsPerBar);
    });
  }
}
