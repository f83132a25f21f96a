import { addIcons } from 'ionicons';
import {
  addSharp,
  createSharp,
  musicalNotesSharp,
  playSharp,
  removeSharp,
  speedometerSharp,
  arrowBackSharp,
  cameraSharp,
  chevronBackSharp,
  chevronForwardSharp,
  closeSharp,
  copySharp,
  documentSharp,
  downloadSharp,
  imagesSharp,
  pauseSharp,
  reorderTwoSharp,
  searchSharp,
  trashSharp,
} from 'ionicons/icons';

/** The icons are bundled, so none is ever fetched. */
export function registerIcons(): void {
  addIcons({
    add: addSharp,
    back: arrowBackSharp,
    camera: cameraSharp,
    chart: musicalNotesSharp,
    close: closeSharp,
    copy: copySharp,
    earlier: chevronBackSharp,
    handle: reorderTwoSharp,
    import: downloadSharp,
    later: chevronForwardSharp,
    pause: pauseSharp,
    pdf: documentSharp,
    photos: imagesSharp,
    play: playSharp,
    remove: removeSharp,
    search: searchSharp,
    speed: speedometerSharp,
    trash: trashSharp,
    write: createSharp,
  });
}
