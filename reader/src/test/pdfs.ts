import sharp from 'sharp';

export const text = (words, x, y, font = 'Plain') => `BT /${font} 12 Tf ${x} ${y} Td (${words}) Tj ET\n`;

/** A PDF with one page for each content stream. `picture` can be drawn as `/Picture Do`. */
export async function pdf(contents, { picture = undefined, page = '', trailer = '' } = {}) {
  const jpeg = picture && (await sharp(picture).removeAlpha().jpeg().toBuffer({ resolveWithObject: true }));
  const stream = (entries, data) => `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
  const font = (name, more = '') => `<< /Type /Font /Subtype /Type1 /BaseFont /${name} ${more} >>`;
  const fonts = `/Plain ${font('Helvetica')} /Bold ${font('Helvetica-Bold')} /Scrambled ${font('Helvetica', '/ToUnicode 4 0 R')}`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${contents.length} /Kids [${contents.map((_, index) => `${5 + 2 * index} 0 R`).join(' ')}] >>`,
    jpeg
      ? stream(
          `/Subtype /Image /Width ${jpeg.info.width} /Height ${jpeg.info.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
          jpeg.data.toString('latin1'),
        )
      : 'null',
    stream(
      '',
      'begincmap 1 begincodespacerange <00> <ff> endcodespacerange 1 beginbfrange <21> <7e> <e021> endbfrange endcmap',
    ),
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] ${page} /Contents ${6 + 2 * index} 0 R
        /Resources << /Font << ${fonts} >> /XObject << /Picture 3 0 R >> >> >>`,
      stream('', content),
    ]),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R ${trailer} >>\n%%EOF`, 'latin1');
}
