// Builds PDF.js's two workers where Angular's asset list picks them up. They ship as .js, because
// a phone's web view may not know the .mjs type.
//
// As it comes, PDF.js expands a one-bit scan to 32 bits a pixel and copies that between its
// threads: 139 MB a copy at 600 dpi. It has no option to avoid this, so each worker gets one edit.
import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const EDITS = {
  // The parser sends one-bit images on packed, as it does where there is no OffscreenCanvas.
  'pdf.worker': [
    /async createImageData\(forceRGBA = false, isOffscreenCanvasSupported = false\) \{/g,
    `$& if (this.bpc === 1 && this.colorSpace.name === 'DeviceGray' && !(forceRGBA || this.smask || this.mask))
      isOffscreenCanvasSupported = false;`,
  ],
  // The renderer reduces them as it unpacks them.
  'pdf.renderer': [
    /^ {2}paintInlineImageXObject\(opIdx, imgData\) \{/gm,
    '$& imgData = reducedScan(imgData, this.ctx.getTransform());',
    "import { reducedScan } from './src/app/services/pages/reduced-scan.ts';",
  ],
};

for (const [name, [place, edit, imports = '']] of Object.entries(EDITS)) {
  const source = readFileSync(`node_modules/pdfjs-dist/legacy/build/${name}.mjs`, 'utf8');
  if (source.match(place)?.length !== 1) {
    throw new Error(`This version of ${name}.mjs has changed where it is edited.`);
  }
  buildSync({
    stdin: { contents: source.replace(place, edit) + `\n${imports}`, resolveDir: '.' },
    outfile: `.angular/pdfjs/${name}.js`,
    bundle: true,
    format: 'esm',
    minify: true,
    legalComments: 'inline',
    logLevel: 'error',
  });
}
