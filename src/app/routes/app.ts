import { Component, computed, inject } from '@angular/core';
import { RouterOutlet } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { PagePreparer } from '../services/pages/page-preparer';
import { LibraryStore } from '../services/storage/library-store';
import { SettingsStore } from '../services/storage/settings-store';
import { registerIcons } from './icons';
import { DoubleTapGuard } from './parts/double-tap-guard';

/** No screen opens until the library has, so that an unreadable one is never shown as empty. */
@Component({
  selector: 'app-root',
  imports: [IonApp, RouterOutlet],
  hostDirectives: [DoubleTapGuard],
  template: `
    <ion-app>
      @if (store.status() === 'ready') {
        <router-outlet />
      } @else if (problem(); as problem) {
        <main class="empty">
          <h1>Couldn't open your library</h1>
          <p role="alert">{{ problem.message }} Nothing has been changed or deleted.</p>
          <button class="button main" (click)="store.open()">Try again</button>
        </main>
      }
    </ion-app>
  `,
})
export class App {
  protected readonly store = inject(LibraryStore);
  protected readonly problem = computed(() => {
    const status = this.store.status();
    return typeof status === 'string' ? null : status;
  });

  constructor() {
    void this.store.open();
    void inject(SettingsStore).load();
    registerIcons();
    inject(PagePreparer);
  }
}
