<div appFading class="buttons" role="toolbar" aria-label="Tools">
  @if (chartSong()) {
    <button
      class="icon-button"
      aria-label="Transpose"
      title="Transpose"
      [attr.aria-expanded]="panel() === 'transpose'"
      (click)="toggle('transpose')"
    >
      <span aria-hidden="true">♭♯</span>
    </button>
    <button
      class="icon-button"
      aria-label="Scroll speed"
      title="Scroll speed"
      [attr.aria-expanded]="panel() === 'speed'"
      (click)="toggle('speed')"
    >
      <ion-icon name="speed" aria-hidden="true" />
    </button>
    <button
      class="icon-button"
      aria-label="Auto-scroll"
      title="Auto-scroll"
      [attr.aria-pressed]="autoScroll.running()"
      (click)="autoScroll.toggle()"
    >
      <ion-icon [name]="autoScroll.running() ? 'pause' : 'play'" aria-hidden="true" />
    </button>
  }
</div>

@if (panel()) {
  <div class="panel">
    @if (chartSong(); as song) {
      @if (panel() === 'transpose') {
        <app-transpose-panel [song]="song" />
      } @else if (panel() === 'speed') {
        <app-speed-panel [song]="song" />
      }
    }
  </div>
}
