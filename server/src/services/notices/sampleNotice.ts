/** A fictional class note whose dates start on a given day, drawn as if photographed on a table. */
import { createRequire } from 'node:module';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { shiftDay } from '@newsletter/shared';

const PHOTO = { width: 1400, height: 1700 };
const PAPER = { width: 1200, height: 1500, margin: 80, tilt: -0.015 };
const ROW_HEIGHT = 84;
const COLUMN_EDGES = [0, 330, 475, 715, 1040].map((edge) => PAPER.margin + edge);
const INK = '#23262b';

const dayIn = (day: string, style: Intl.DateTimeFormatOptions): string =>
  new Date(day).toLocaleDateString('en-US', { month: 'long', day: 'numeric', timeZone: 'UTC', ...style });

function rowsFrom(today: string): string[][] {
  const inDays = (days: number): string => dayIn(shiftDay(today, days), { weekday: 'long' });
  return [
    ['Date', 'Time', 'Event', 'What to bring'],
    [inDays(0), '4:00 PM', 'Sports Practice', 'Gym shoes, water bottle'],
    [inDays(1), '9:30 AM', 'Library Visit', 'Library card'],
    [inDays(5), '10:15 AM', 'Nature Walk', 'Rain boots, sun hat'],
    [inDays(9), '6:00 PM', 'Class Concert', 'White shirt'],
  ];
}

function print(pen: SKRSContext2D, today: string): void {
  const write = (text: string, y: number, { x = PAPER.margin, size = 30, bold = false, ink = INK } = {}) => {
    pen.font = `${size}px Sample${bold ? 'Bold' : 'Regular'}`;
    pen.fillStyle = ink;
    pen.fillText(text, x, y);
  };
  write('Riverbank School', 130);
  write('News from Maple Class', 205, { size: 60, bold: true, ink: '#1c5d7a' });
  write(dayIn(today, { year: 'numeric' }), 265);
  write('Dear families,', 365);
  write('We have some busy days ahead. Here is what your child will need.', 425);

  pen.strokeStyle = INK;
  pen.lineWidth = 2;
  rowsFrom(today).forEach((cells, row) => {
    const top = 490 + row * ROW_HEIGHT;
    cells.forEach((text, column) => {
      const [left = 0, right = 0] = COLUMN_EDGES.slice(column);
      pen.strokeRect(left, top, right - left, ROW_HEIGHT);
      write(text, top + 52, { x: left + 14, size: 25, bold: row === 0 });
    });
  });

  write('Thank you for all your help at home!', 1010);
  write('The Maple Class teachers', 1070);
}

/** A JPEG. The canvas is loaded only here, as most servers draw this once for each family at most. */
export async function drawSampleNotice(today: string): Promise<Buffer> {
  const { createCanvas, GlobalFonts } = await import('@napi-rs/canvas');
  for (const face of ['Regular', 'Bold'].filter((name) => !GlobalFonts.has(`Sample${name}`))) {
    const file = `pdfjs-dist/standard_fonts/LiberationSans-${face}.ttf`;
    GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), `Sample${face}`);
  }
  const canvas = createCanvas(PHOTO.width, PHOTO.height);
  const pen = canvas.getContext('2d');
  const fillLit = (bright: string, dim: string, { width, height }: typeof PHOTO): void => {
    const light = pen.createLinearGradient(0, 0, width, height);
    light.addColorStop(0, bright);
    light.addColorStop(1, dim);
    pen.fillStyle = light;
    pen.fillRect(0, 0, width, height);
  };
  fillLit('#a98258', '#6f5236', PHOTO);
  pen.translate((PHOTO.width - PAPER.width) / 2, (PHOTO.height - PAPER.height) / 2);
  pen.rotate(PAPER.tilt);
  fillLit('#fbf9f3', '#ddd9cf', PAPER);
  print(pen, today);
  return canvas.encode('jpeg', 85);
}
