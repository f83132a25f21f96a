import { Component, computed, effect, inject, linkedSignal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { AutoScroll } from '../../services/stage/auto-scroll';
import { Playhead } from '../../services/stage/playhead';
import { SpeedPanel } from './speed-panel';
import { Fading, ToolbarFade } from './toolbar-fade';
import { TransposePanel } from './transpose-panel';

type Panel = 'transpose' | 'speed';

/** The toolbar's tools, and the one panel that may be open. */
@Component({
  selector: 'app-stage-tools',
  imports: [Fading, IonIcon, SpeedPanel, TransposePanel],
  templateUrl: './stage-tools.html',
  styleUrl: './stage-tools.css',
  host: { '(document:keydown.escape)': 'closePanel()' },
})
export class StageTools {
  private readonly playhead = inject(Playhead);

  protected readonly autoScroll = inject(AutoScroll);
  /** A panel closes with its song, so that it never covers the start of the next. */
  protected readonly panel = linkedSignal<number, Panel | null>({
    source: this.playhead.slotIndex,
    computation: () => null,
  });
  protected readonly chartSong = computed(() => {
    const song = this.playhead.song();
    return song?.kind === 'chordpro' ? song : null;
  });

  constructor() {
    const fade = inject(ToolbarFade);
    effect(() => fade.held.set(this.panel() !== null));
  }

  closePanel(): void {
    this.panel.set(null);
  }

  protected toggle(panel: Panel): void {
    this.panel.update((open) => (open === panel ? null : panel));
  }
}
