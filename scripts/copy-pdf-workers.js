// PDF.js's workers ship as .js, because a phone's web view may not know the .mjs type.
// Angular's asset list cannot rename, so they are put where it picks them up.
import { cpSync } from 'node:fs';

for (const name of ['pdf.worker', 'pdf.renderer']) {
  cpSync(`node_modules/pdfjs-dist/legacy/build/${name}.min.mjs`, `.angular/pdfjs/${name}.js`);
}
