import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { checkFiles } from '../pages/files.ts';
import { readPages } from '../text/readPages.ts';

// The typeface that pdf.js ships, so that drawings are the same on every machine.
GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'),
  'Print',
);

export function draw(paint, { ground = 'white', ink = 'black', width = 900, height = 600 } = {}) {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = ground;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = ink;
  pen.font = '26px Print';
  paint(pen);
  return canvas.toBuffer('image/png');
}

export const LETTER = ['Sports Day is on Friday 12 March.', 'Please bring a hat and some water.'];

export const writeLetter = (pen) => LETTER.forEach((line, index) => pen.fillText(line, 80, 120 + 44 * index));

export async function pagesOf(bytes, options = {}) {
  return readPages(await checkFiles([{ name: 'page', bytes }]), options);
}

export const pageOf = async (bytes) => (await pagesOf(bytes))[0].text;

export const runTexts = ({ runs }) => runs.map(({ words }) => words.map(({ text }) => text).join(' '));
