import type { PageViewport, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { marksOn, type Marks } from '../../pages/pdf/marks.ts';
import type { Raster } from '../../pages/raster.ts';
import { decoding } from '../../refusedFile.ts';
import { listMarks } from '../listMarks.ts';
import { joinRulings, withoutUnderlines } from '../rulings.ts';
import type { SheetText } from '../sheetText.ts';
import { glyphsToWords } from './glyphsToWords.ts';
import { shapesToRulings } from './shapesToRulings.ts';
import { isGarbled, mayHoldDrawnText, withoutScrambledFonts } from './soundness.ts';

/** Every page is scaled to the area of a sheet of A4 that is 2,000 pixels high. */
const PAGE_PIXELS = 2_830_000;
/** A page with drawn text and fewer typed words than this is a scan, with at most a stamp on it. */
const FEWEST_TYPED_WORDS = 20;

/** The page turned so that most of its text is level, whichever way it was saved. */
async function uprightMarks(page: PDFPageProxy): Promise<{ marks: Marks; viewport: PageViewport }> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.sqrt(PAGE_PIXELS / (width * height));
  const asSaved = page.getViewport({ scale });
  const marks = await marksOn(page, asSaved);
  const turns = marks.glyphs.map(({ angle }) => (Math.round(angle / (Math.PI / 2)) + 4) % 4);
  const turn = [1, 2, 3].find(
    (quarter) => turns.filter((each) => each === quarter).length > turns.length / 2,
  );
  if (!turn) return { marks, viewport: asSaved };
  const viewport = page.getViewport({ scale, rotation: page.rotate - 90 * turn });
  return { marks: await marksOn(page, viewport), viewport };
}

/** Reads a page by its text layer where that is sound, and by OCR for the rest. */
export async function readPdfPage(page: PDFPageProxy, fileName: string): Promise<SheetText> {
  const { marks, viewport } = await decoding(fileName, () => uprightMarks(page));
  let rendering: Promise<Raster> | undefined;
  const draw = async (): Promise<Raster> => {
    const { renderPage } = await import('../../pages/pdf/render.ts');
    return (rendering ??= decoding(fileName, () => renderPage(page, viewport)));
  };

  const glyphs = withoutScrambledFonts(marks.glyphs);
  const typed = glyphsToWords(glyphs);
  const sound = typed.filter((word) => !isGarbled(word));
  const spots = marks.shapes.map(({ box, paint }) => ({ box, hollow: paint === 'stroke' }));
  const layer: SheetText = {
    width: Math.ceil(viewport.width),
    height: Math.ceil(viewport.height),
    words: [...sound, ...listMarks(spots, sound)],
    rulings: withoutUnderlines(joinRulings(shapesToRulings(marks.shapes)), sound),
    problem: sound.length ? null : 'no-text',
    draw,
  };
  const complete = glyphs.length === marks.glyphs.length && sound.length === typed.length;
  if (complete && !mayHoldDrawnText(marks, layer.width * layer.height)) return layer;

  const ocr = await import('../ocr/index.ts');
  if (sound.length < FEWEST_TYPED_WORDS) return ocr.readPicture(await draw(), draw);
  const remainder = await ocr.readRemainder(
    await draw(),
    layer.words.map(({ box }) => box),
  );
  if (!remainder.words.length) return layer;
  return {
    ...layer,
    words: [...layer.words, ...remainder.words],
    rulings: joinRulings([...layer.rulings, ...remainder.rulings]),
  };
}
