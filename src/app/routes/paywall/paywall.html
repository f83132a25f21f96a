<app-screen-frame heading="Unlimited gigs" exitLabel="Close" (exit)="modals.dismiss()">
  <div class="content stack">
    <h2>Keep every setlist<span aria-hidden="true">.</span></h2>
    <p>
      The free app holds {{ free }} gigs and any number of songs. A subscription lifts the limit on
      gigs.
    </p>

    @if (store) {
      @for (offer of offers(); track offer.id) {
        <button class="button main offer" [disabled]="busy()" (click)="buy(offer)">
          <span>{{ offer.name }}</span>
          <span>{{ offer.price }} a {{ offer.period }}</span>
        </button>
      }
    } @else {
      <p class="notice lead">
        Subscriptions are sold in the phone apps, for iPhone, iPad and Android. In a browser,
        deleting a gig makes room for a new one.
      </p>
    }

    <div role="status">
      @if (busy()) {
        <p class="muted">Asking the store…</p>
      } @else if (message()) {
        <p class="notice">{{ message() }}</p>
      }
    </div>
    <div class="button-row">
      @if (store && !busy() && offers().length === 0) {
        <button class="button main" (click)="loadOffers()">Try again</button>
      }
      <button class="button" [disabled]="busy()" (click)="restore()">Restore purchases</button>
    </div>

    @if (store) {
      <p class="muted">
        A subscription is charged to your
        {{ store === 'ios' ? 'Apple Account' : 'Google Play account' }} and renews automatically
        until you cancel it there{{
          store === 'ios' ? ', at least 24 hours before the period ends' : ''
        }}. If it ends, all your gigs stay playable and editable.
      </p>
      <p class="button-row">
        <a target="_blank" rel="noopener" [href]="links.terms">Terms of use</a>
        <a target="_blank" rel="noopener" [href]="links.privacy">Privacy policy</a>
      </p>
    }
  </div>
</app-screen-frame>
