import { addIcons } from 'ionicons';
import {
  addSharp,
  pencilSharp,
  settingsSharp,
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

/** For the two tools that Ionicons has no picture of. */
function outline(path: string): string {
  const style = "fill='none' stroke='currentColor' stroke-width='2'";
  return `data:image/svg+xml;utf8,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path ${style} d='${path}'/></svg>`;
}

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
    eraser: outline('M9 20 3 14 14 3l8 8-9 9zm-1.5-10.5 8 8M9 20h13'),
    handle: reorderTwoSharp,
    import: downloadSharp,
    later: chevronForwardSharp,
    metronome: outline('M9 3h6l5 18H4zM5.5 16h13M12 16l8-11'),
    pause: pauseSharp,
    pdf: documentSharp,
    pen: pencilSharp,
    photos: imagesSharp,
    play: playSharp,
    remove: removeSharp,
    search: searchSharp,
    settings: settingsSharp,
    speed: speedometerSharp,
    trash: trashSharp,
    write: createSharp,
  });
}
