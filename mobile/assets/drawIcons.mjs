// Redraws the committed icons: node mobile/assets/drawIcons.mjs
import path from 'node:path';
import sharp from 'sharp';

const BLUE = '#1D6FD0';

/** A notice with a tick, on a 100-unit square. */
const MARK = `
  <g transform="rotate(-6 48 50)">
    <rect x="25" y="19" width="46" height="60" rx="6" fill="#fff"/>
    <path d="M34 32h18" stroke="${BLUE}" stroke-width="5.5" stroke-linecap="round"/>
    <path d="M33 44h30M33 54h20M33 64h13" stroke="#A9C6EA" stroke-width="3.6" stroke-linecap="round"/>
  </g>
  <circle cx="68" cy="68" r="16" fill="#FFA726" stroke="${BLUE}" stroke-width="3.5"/>
  <path d="M61.5 68.5l4.5 4.5 8.5-9.5" fill="none" stroke="#fff" stroke-width="4.2" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Android draws a notification's icon from its outline alone. */
const TICK = `<g fill="none" stroke="#fff" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
  <rect x="18" y="10" width="64" height="80" rx="10"/><path d="M36 52l10 10 19-22"/></g>`;

const scaled = (by) => `<g transform="translate(${50 - 50 * by} ${50 - 50 * by}) scale(${by})">${MARK}</g>`;
const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${BLUE}"/>`;

// Android and installed web apps crop an icon to its middle.
const ICONS = [
  ['icon.png', 1024, ground(0) + MARK],
  ['adaptive-icon.png', 512, scaled(0.66)],
  ['notification-icon.png', 96, TICK],
  ['favicon.png', 48, ground(22) + scaled(1.12)],
  ['../public/icon-192.png', 192, ground(0) + scaled(0.9)],
  ['../public/icon-512.png', 512, ground(0) + scaled(0.9)],
];

for (const [file, size, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(new TextEncoder().encode(svg))
    .png({ palette: true, colours: 64 })
    .toFile(path.join(import.meta.dirname, file));
}
