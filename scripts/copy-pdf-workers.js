// PDF.js's workers ship as .js, because a phone's web view may not know the .mjs type.
// Angular's asset list cannot rename, so they are put where it picks them up.
import { appendFileSync, cpSync } from 'node:fs';

for (const name of ['pdf.worker', 'pdf.renderer']) {
  cpSync(`node_modules/pdfjs-dist/legacy/build/${name}.min.mjs`, `.angular/pdfjs/${name}.js`);
}

// Given OffscreenCanvas, the parsing worker expands a one-bit scan to 32 bits, and that is copied
// on its way to the renderer: four times 139 MB at 600 dpi. Without it the scan travels packed.
// PDF.js's option for this would also move rendering to the main thread. Only Chromium does
// without, because WebKit's canvases are small and need the parser to shrink scans for them.
appendFileSync(
  '.angular/pdfjs/pdf.worker.js',
  "\nif ('userAgentData' in navigator) delete globalThis.OffscreenCanvas;\n",
);
