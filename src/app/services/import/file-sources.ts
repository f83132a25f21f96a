import { Injectable } from '@angular/core';
import { Camera, CameraErrorCode, type MediaResult } from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';
import { FilePicker } from '@capawesome/capacitor-file-picker';
import { AndroidSettings, IOSSettings, NativeSettings } from 'capacitor-native-settings';
import { messageOf, Problem } from '../../models/problem';
import { readNativeFile } from '../storage/file-store';

/** A file that the user chose. It is not read until its size has been checked. */
export interface ChosenFile {
  /** Empty for a photo straight from the camera or the phone's library. */
  readonly name: string;
  readonly size?: number;
  read(): Promise<Blob>;
}

const PHOTO_OPTIONS = { quality: 92, correctOrientation: true, webUseInput: true } as const;

const REFUSALS: Readonly<Record<string, string>> = {
  [CameraErrorCode.CameraPermissionDenied]:
    'Scanning needs the camera. Allow it in the system’s settings, or import from your photo library.',
  [CameraErrorCode.GalleryPermissionDenied]:
    'The app may not read your photos. Allow it in the system’s settings.',
};

/** Every picker rejects when it is cancelled. Here that is simply no files. */
async function chosen(picking: Promise<ChosenFile[]>): Promise<ChosenFile[]> {
  try {
    return await picking;
  } catch (error) {
    const refusal = REFUSALS[(error as { code?: string }).code ?? ''];
    if (refusal) throw new Problem('permission', refusal);
    if (/cancel|^No files? selected/i.test(messageOf(error))) return [];
    throw error;
  }
}

function fromCamera({ webPath }: MediaResult): ChosenFile {
  return {
    name: '',
    async read() {
      if (!webPath) throw new Error('The camera gave no picture.');
      const photo = await (await fetch(webPath)).blob();
      URL.revokeObjectURL(webPath);
      return photo;
    },
  };
}

/** The system's pickers and camera. */
@Injectable({ providedIn: 'root' })
export class FileSources {
  pdfs(): Promise<ChosenFile[]> {
    return this.files(['application/pdf']);
  }

  /** A phone's picker filters by MIME type, which would hide .cho files, so none is given. */
  charts(): Promise<ChosenFile[]> {
    return this.files();
  }

  photos(): Promise<ChosenFile[]> {
    // In a browser the camera plugin drops files that are not images without a word, and reads
    // the rest into base64 before their size can be checked.
    if (!Capacitor.isNativePlatform()) return this.files(['image/*']);
    const picking = Camera.chooseFromGallery({ ...PHOTO_OPTIONS, allowMultipleSelection: true });
    return chosen(picking.then(({ results }) => results.map(fromCamera)));
  }

  camera(): Promise<ChosenFile[]> {
    return chosen(Camera.takePhoto(PHOTO_OPTIONS).then((photo) => [fromCamera(photo)]));
  }

  async openSystemSettings(): Promise<void> {
    await NativeSettings.open({
      optionAndroid: AndroidSettings.ApplicationDetails,
      optionIOS: IOSSettings.App,
    });
  }

  private files(types?: string[]): Promise<ChosenFile[]> {
    return chosen(
      FilePicker.pickFiles({ types }).then(({ files }) =>
        files.map(({ name, size, blob, path = '' }) => ({
          name,
          // Android reports 0 when the file's provider does not know the size.
          size: size || undefined,
          read: async () => blob ?? readNativeFile(path),
        })),
      ),
    );
  }
}
