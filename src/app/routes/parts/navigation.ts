import { Location } from '@angular/common';
import { ApplicationRef, inject, Injectable, signal } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';

/** Every screen is one step from Home, which is found as it was left. */
@Injectable({ providedIn: 'root' })
export class Navigation {
  private readonly router = inject(Router);
  private readonly location = inject(Location);
  private homeIsBehind = false;

  readonly homeTab = signal<'gigs' | 'songs'>('gigs');
  readonly homeQuery = signal('');
  readonly homeScroll = { gigs: 0, songs: 0 };

  constructor() {
    const app = inject(ApplicationRef);
    let atHome = false;
    this.router.events.subscribe((event) => {
      if (!(event instanceof NavigationEnd)) return;
      const wasAtHome = atHome;
      atHome = event.urlAfterRedirects === '/';
      this.homeIsBehind = !atHome && (wasAtHome || this.homeIsBehind);
      // The new screen is in the document already, and would drop a tap until it is rendered.
      app.tick();
    });
  }

  open(...path: string[]): void {
    void this.router.navigate(path);
  }

  replace(...path: string[]): void {
    void this.router.navigate(path, { replaceUrl: true });
  }

  /** Goes to Home, and says whether this is another screen. */
  leave(): boolean {
    const away = this.router.url !== '/';
    if (away) this.home();
    return away;
  }

  home(): void {
    if (this.homeIsBehind) this.location.back();
    else this.replace('/');
    // A second tap must not step back again, out of the app.
    this.homeIsBehind = false;
  }
}
