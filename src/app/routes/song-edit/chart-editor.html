@if (unreadable()) {
  <p class="notice error" role="alert">
    This song's text is missing or damaged. Type or paste it again to replace it.
  </p>
}
@if (parts().length > 1) {
  <div class="parts">
    <button class="button" [disabled]="index() === 0" (click)="index.set(index() - 1)">
      Previous part
    </button>
    <span class="muted">Part {{ index() + 1 }} of {{ parts().length }}</span>
    <button
      class="button"
      [disabled]="index() === parts().length - 1"
      (click)="index.set(index() + 1)"
    >
      Next part
    </button>
  </div>
}
@if (parts().length > 0) {
  <div class="panes">
    <div class="stack">
      <h2 class="section-head"><label for="chart-text">ChordPro text</label></h2>
      <!-- Each part has a box of its own, so that a keystroke can never land in another part. -->
      @for (shown of [index()]; track shown) {
        <textarea
          #text
          id="chart-text"
          autocomplete="off"
          autocorrect="off"
          spellcheck="false"
          [placeholder]="example"
          [value]="part()"
          (input)="type(shown, text)"
        ></textarea>
      }
    </div>
    <div class="stack">
      <h2 class="section-head" id="preview-heading">Preview</h2>
      <section class="scroller" tabindex="0" aria-labelledby="preview-heading">
        @if (preview().rows.length > 0) {
          <app-chart-sheet [chart]="preview()" />
        } @else {
          <p class="muted">
            Put each chord in [brackets] before its syllable, or just write notes.
          </p>
        }
      </section>
    </div>
  </div>
}
