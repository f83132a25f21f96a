@let slot = playhead.slot();
<header>
  <span appFading>
    <button class="icon-button" aria-label="Exit" (click)="exit()">
      <ion-icon name="close" aria-hidden="true" />
    </button>
  </span>
  <div class="two-lines">
    <h1>{{ slot?.song?.title ?? 'Break' }}</h1>
    <span class="muted">{{ details() }}</span>
  </div>
  <app-beat-flash />
  @if (charts.key(); as key) {
    <span class="key" data-testid="key">{{ key }}</span>
  }
  <span class="position" data-testid="position">{{ position() }}</span>
</header>

<app-stage-tools />

<main
  #sheet
  data-testid="sheet"
  [appGestures]="!pen.tool()"
  [pannable]="zoomedIn()"
  (pointerdown)="touch()"
  (wheel)="touch()"
  (tapped)="tap($event)"
  (moved)="move($event)"
>
  <app-score-view />
  @if (slot?.song?.kind === 'chordpro') {
    @for (id of [slot?.id]; track id) {
      <app-chart-view />
    }
  } @else if (slot && !slot.song) {
    <section class="break">
      <h2>{{ slot.label }}</h2>
      @if (upNext(); as song) {
        <p>Up next</p>
        <p class="next">{{ song.title }}</p>
        <p>{{ summary(song) }}</p>
      } @else {
        <p>No more songs</p>
      }
    </section>
  }
  @if (pen.tool()) {
    <app-ink-layer [surface]="surface()" (touched)="tools().closePanel()" />
  }
</main>

@if (inks.failure(); as failure) {
  <div class="notice error" role="alert">
    <p>
      <strong>Couldn't save your markings.</strong> {{ failure.message }} They will be lost if the
      app closes.
    </p>
    <button class="button main" (click)="inks.retry()">Try again</button>
  </div>
} @else if (viewFailure(); as failure) {
  <p class="notice error" role="alert"><strong>Couldn't save.</strong> {{ failure.message }}</p>
}
