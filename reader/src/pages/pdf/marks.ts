import { OPS, type PageViewport, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { enclose, type Box } from '../../geometry.ts';
import { areaOf, commonPart, covers } from '../points.ts';
import { compose, IDENTITY, projectRectangle, shifted, type Matrix, type Rectangle } from './matrix.ts';
import { outlinesOf, type Outline } from './outlines.ts';
import {
  INITIAL_TYPE_STATE,
  typeset,
  type Font,
  type Glyph,
  type Shown,
  type TypeState,
} from './typesetting.ts';

export interface Shape extends Outline {
  paint: 'fill' | 'stroke';
  /** As #rrggbb. */
  colour: string;
  clip: Box;
}

/** What a PDF page shows, in painting order and in pixels. */
export interface Marks {
  glyphs: Glyph[];
  shapes: Shape[];
  pictures: Box[];
}

interface State extends TypeState {
  toPage: Matrix;
  clip: Box;
  fill: string;
  fillOpacity: number;
  stroke: string;
}

const FILLING = [
  OPS.fill,
  OPS.eoFill,
  OPS.fillStroke,
  OPS.eoFillStroke,
  OPS.closeFillStroke,
  OPS.closeEOFillStroke,
];
const STROKING = [OPS.stroke, OPS.closeStroke, ...FILLING.slice(2)];
/** The mode in which scanners lay their own OCR over a picture; we read the picture instead. */
const INVISIBLE = 3;

/** Follows the page's drawing operators, which unlike its extracted text say where each character is. */
export async function marksOn(page: PDFPageProxy, viewport: PageViewport): Promise<Marks> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const marks: Marks = { glyphs: [], shapes: [], pictures: [] };
  const initial: State = {
    ...INITIAL_TYPE_STATE,
    toPage: viewport.transform as unknown as Matrix,
    clip: { left: 0, top: 0, right: viewport.width, bottom: viewport.height },
    fill: '#000000',
    fillOpacity: 1,
    stroke: '#000000',
  };
  const saved: State[] = [];
  let state = { ...initial };
  let nextPathClips = false;

  const save = () => saved.push({ ...state });
  const restore = () => (state = saved.pop() ?? state);
  const transform = (matrix: Matrix) => (state.toPage = compose(state.toPage, matrix));
  const startLine = (matrix: Matrix) => (state.lineStart = state.pen = matrix);
  const moveLine = (x: number, y: number) => startLine(shifted(state.lineStart, x, y));
  const setFont = (id: string, size: number) => {
    state.font = page.commonObjs.has(id) ? (page.commonObjs.get(id) as Font) : {};
    state.size = size;
  };
  const addPicture = () =>
    marks.pictures.push(commonPart(state.clip, projectRectangle(state.toPage, [0, 0, 1, 1])));
  const addPath = (operator: number, [steps]: [ArrayLike<number> | null]) => {
    const outlines = outlinesOf(steps ?? [], state.toPage);
    const { clip } = state;
    for (const outline of outlines) {
      if (FILLING.includes(operator) && state.fillOpacity > 0)
        marks.shapes.push({ ...outline, clip, paint: 'fill', colour: state.fill });
      if (STROKING.includes(operator))
        marks.shapes.push({ ...outline, clip, paint: 'stroke', colour: state.stroke });
    }
    if (nextPathClips) state.clip = commonPart(clip, enclose(outlines.map(({ box }) => box)));
    nextPathClips = false;
  };
  const addText = (shown: Shown[]) => {
    const glyphs = typeset(shown, state, state.toPage);
    if (state.renderMode === INVISIBLE || !areaOf(state.clip)) return;
    for (const glyph of glyphs) {
      const { start, em } = glyph;
      const reach = {
        left: start.x - em / 2,
        top: start.y - em / 2,
        right: start.x + em / 2,
        bottom: start.y + em / 4,
      };
      if (covers(state.clip, start) || areaOf(commonPart(state.clip, reach))) marks.glyphs.push(glyph);
    }
  };

  const operators: Record<number, (...operands: never[]) => unknown> = {
    [OPS.save]: save,
    [OPS.restore]: restore,
    [OPS.transform]: (...matrix: Matrix) => transform(matrix),
    [OPS.paintFormXObjectBegin]: (matrix: Matrix | null, bounds: Rectangle | null) => {
      save();
      transform(matrix ?? IDENTITY);
      if (bounds) state.clip = commonPart(state.clip, projectRectangle(state.toPage, bounds));
    },
    [OPS.paintFormXObjectEnd]: restore,
    [OPS.beginAnnotation]: (_id: string, _bounds: Rectangle, placement: Matrix, matrix: Matrix) => {
      state = { ...initial };
      transform(compose(placement, matrix));
    },
    [OPS.setGState]: (settings: [string, unknown][]) => {
      for (const [name, value] of settings) {
        if (name === 'ca') state.fillOpacity = value as number;
        if (name === 'Font') setFont(...(value as [string, number]));
      }
    },
    [OPS.setFillRGBColor]: (colour: string) => (state.fill = colour),
    [OPS.setStrokeRGBColor]: (colour: string) => (state.stroke = colour),
    [OPS.clip]: () => (nextPathClips = true),
    [OPS.eoClip]: () => (nextPathClips = true),
    [OPS.constructPath]: addPath,
    [OPS.paintImageXObject]: addPicture,
    [OPS.paintInlineImageXObject]: addPicture,
    [OPS.paintImageMaskXObject]: addPicture,
    [OPS.beginText]: () => startLine(IDENTITY),
    [OPS.setTextMatrix]: startLine,
    [OPS.moveText]: moveLine,
    [OPS.setLeadingMoveText]: (x: number, y: number) => {
      state.leading = -y;
      moveLine(x, y);
    },
    [OPS.nextLine]: () => moveLine(0, -state.leading),
    [OPS.setLeading]: (leading: number) => (state.leading = leading),
    [OPS.setFont]: setFont,
    [OPS.setCharSpacing]: (spacing: number) => (state.letterSpacing = spacing),
    [OPS.setWordSpacing]: (spacing: number) => (state.wordSpacing = spacing),
    [OPS.setHScale]: (percent: number) => (state.stretch = percent / 100),
    [OPS.setTextRise]: (rise: number) => (state.rise = rise),
    [OPS.setTextRenderingMode]: (mode: number) => (state.renderMode = mode),
    [OPS.showText]: addText,
  };
  fnArray.forEach((operator, index) => operators[operator]?.(...((argsArray[index] ?? []) as never[])));
  return marks;
}
