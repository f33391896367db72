import { createCanvas } from '@napi-rs/canvas';
import type { PageViewport, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { toRaster, type Raster } from '../raster.ts';

export async function renderPage(page: PDFPageProxy, viewport: PageViewport): Promise<Raster> {
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const canvas = createCanvas(width, height);
  await page.render({ canvas: canvas as never, viewport }).promise;
  const raster = await toRaster(sharp(canvas.data(), { raw: { width, height, channels: 4 } }), 3);
  // The collector cannot see the canvas's memory, and would leave it for long.
  canvas.width = canvas.height = 1;
  return raster;
}
