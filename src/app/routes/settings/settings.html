<app-screen-frame heading="Settings" (exit)="navigation.home()">
  @if (problem(); as problem) {
    <p class="notice error" role="alert"><strong>Couldn't save.</strong> {{ problem.message }}</p>
  } @else if (store.unreadable(); as problem) {
    <p class="notice error" role="alert">
      <strong>Couldn't read your settings.</strong> {{ problem.message }} The defaults are in use.
    </p>
  }
  <main class="content stack">
    <h2>Pedal</h2>
    <app-pedal-settings
      class="stack"
      [keys]="store.value().pedalKeys"
      (changed)="changeKeys($event)"
    />

    <h2 class="section-head" id="accidental">Default accidental</h2>
    <p class="muted">How new songs spell their transposed chords: F♯ or G♭.</p>
    <div class="choice" role="radiogroup" aria-labelledby="accidental">
      @for (accidental of accidentals; track accidental.value) {
        <label>
          <input
            type="radio"
            name="accidental"
            [checked]="store.value().defaultAccidental === accidental.value"
            (change)="chooseAccidental(accidental.value)"
          />
          {{ accidental.label }}
        </label>
      }
    </div>

    <h2 class="section-head">Subscription</h2>
    <app-subscription-status class="stack" />
  </main>
</app-screen-frame>
