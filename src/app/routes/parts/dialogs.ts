import { inject, Injectable } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import { ToastController } from '@ionic/angular/toast-controller';

export interface Question {
  readonly header: string;
  readonly message: string;
  readonly yes: string;
  readonly no?: string;
  readonly destructive?: boolean;
}

/** Ionic shows these texts as plain text, so they may hold the user's own words. */
@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly toasts = inject(ToastController);

  async confirm({ header, message, yes, no = 'Cancel', destructive }: Question): Promise<boolean> {
    const role = destructive ? 'destructive' : 'confirm';
    const buttons = [
      { text: no, role: 'cancel' },
      { text: yes, role },
    ];
    const alert = await this.alerts.create({ header, message, buttons });
    await alert.present();
    return (await alert.onDidDismiss()).role === role;
  }

  async tell(header: string, message: string, subHeader?: string): Promise<void> {
    const alert = await this.alerts.create({ header, subHeader, message, buttons: ['OK'] });
    await alert.present();
    await alert.onDidDismiss();
  }

  async toast(message: string): Promise<void> {
    const toast = await this.toasts.create({ message, duration: 2500 });
    // Above the buttons at the foot of Home.
    toast.style.translate = '0 -64px';
    await toast.present();
  }
}
