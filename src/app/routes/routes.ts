import { inject } from '@angular/core';
import type { Routes } from '@angular/router';
import { Bookmark } from '../services/stage/bookmark';
import { GigEdit } from './gig-edit/gig-edit';
import { Home } from './home/home';
import { Dialogs } from './parts/dialogs';
import type { EditSession } from './parts/edit-session';
import { Performance } from './performance/performance';
import { SettingsScreen } from './settings/settings';
import { SongEdit } from './song-edit/song-edit';

const noDialog = async () => !(await inject(Dialogs).closeTop());
const canDeactivate = [(screen: { session: EditSession }) => screen.session.mayLeave()];

// Every screen is in the main bundle, so that none has to be fetched in the middle of a gig.
export const routes: Routes = [
  { path: '', component: Home },
  { path: 'songs/:id', component: SongEdit, canDeactivate },
  { path: 'gigs/:id', component: GigEdit, canDeactivate },
  {
    path: 'play/:kind/:id',
    component: Performance,
    resolve: { bookmark: () => inject(Bookmark).loaded },
  },
  { path: 'settings', component: SettingsScreen, canDeactivate: [noDialog] },
  { path: '**', redirectTo: '' },
];
