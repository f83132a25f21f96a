<app-screen-frame
  [heading]="base ? 'Edit gig' : 'New gig'"
  [problem]="session.problem()"
  (exit)="navigation.home()"
>
  <button action class="button main" [disabled]="session.busy()" (click)="save()">Save</button>

  @if (!base && atCap()) {
    <p class="notice" role="status">
      Your {{ freeGigs }} free gigs are in use. Saving this one needs a subscription, or a gig
      deleted first.
    </p>
  }

  <main class="content stack" cdkScrollable>
    <app-text-field label="Name" [field]="form.name" />
    <div class="choice" role="radiogroup" aria-label="Type">
      <label><input type="radio" value="gig" [formField]="form.type" /> Gig</label>
      <label><input type="radio" value="rehearsal" [formField]="form.type" /> Rehearsal</label>
    </div>
    <div class="field-row">
      <app-text-field label="Date" type="date" [field]="form.date" />
      <app-text-field label="Time" type="time" [field]="form.time" />
      <app-text-field label="Venue" style="--field-width: 16rem" [field]="form.venue" />
    </div>
    <app-text-field label="Notes" type="multiline" [field]="form.notes" />

    <app-setlist-editor class="stack" [(setlist)]="setlist" />

    @if (base) {
      <div class="section-head button-row">
        <button class="button" (click)="duplicate()">
          <ion-icon name="copy" aria-hidden="true" /> Duplicate
        </button>
        <button class="button danger" (click)="delete()">
          <ion-icon name="trash" aria-hidden="true" /> Delete gig
        </button>
      </div>
    }
  </main>
</app-screen-frame>
