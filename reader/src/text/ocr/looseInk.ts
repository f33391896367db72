import { enclose, heightOf, overlapY, type Box } from '../../geometry.ts';
import { CELL, inCells, maskOf } from '../../pages/coverage.ts';
import { areaOf, boxAround, covers, grown, middleOf } from '../../pages/points.ts';
import { resized, scaledSize, type Raster } from '../../pages/raster.ts';
import { regionsOf } from '../../pages/regions.ts';
import { boxOfRuling } from '../rulings.ts';
import type { Ruling } from '../types.ts';

/** Ink that belongs to no word or ruling found so far. */
export interface Blot {
  box: Box;
  /** The share of its box that is inked. */
  density: number;
  /** Lighter than its ground, as the number on a dark badge is. */
  light: boolean;
}

/** The page is searched in cells, against a ground averaged over blocks of this many cells. */
const BLOCK = 12;
/** The most that the darker of ink and ground may be, as a share of the lighter. */
const CONTRAST = { darkInk: 0.84, lightInk: 0.78 };
/** In ems. */
export const TALLEST_PRINT = 2.2;
/** Print and drawings ink more of their box than this. */
export const SOLID = 0.2;

function darkerCells(
  darker: Uint8Array,
  lighter: Uint8Array,
  contrast: number,
  ruled: Uint8Array,
): Uint8Array {
  const cells = new Uint8Array(darker.length);
  for (let index = 0; index < cells.length; index++)
    if (darker[index]! < contrast * lighter[index]! - 3 && !ruled[index]) cells[index] = 1;
  return cells;
}

interface Piece {
  box: Box;
  cells: number;
}

const densityOf = ({ box, cells }: Piece): number => (cells * CELL ** 2) / areaOf(box);

function toPiece(region: number[], width: number): Piece {
  const corners = region.map((index) => ({ x: (index % width) * CELL, y: Math.floor(index / width) * CELL }));
  const box = boxAround(corners);
  return { box: { ...box, right: box.right + CELL, bottom: box.bottom + CELL }, cells: region.length };
}

/** Joins the strokes of a mark, and the digits of a number. */
function joinPieces(pieces: Piece[], em: number): Piece[] {
  const joined: Piece[] = [];
  for (const piece of pieces.toSorted((a, b) => a.box.left - b.box.left)) {
    const near = joined.findLast(
      ({ box }) => piece.box.left - box.right < 0.4 * em && overlapY(box, piece.box) > -0.2 * em,
    );
    if (!near) joined.push(piece);
    else Object.assign(near, { box: enclose([near.box, piece.box]), cells: near.cells + piece.cells });
  }
  return joined;
}

/** Finds what the detector skips: lone digits, ditto marks, ticks, bullets and tick boxes. */
export async function findBlots(flat: Raster, text: Box[], rulings: Ruling[], em: number): Promise<Blot[]> {
  const coarse = await resized(flat, inCells(flat));
  const ground = await resized(await resized(coarse, scaledSize(coarse, 1 / BLOCK)), coarse);
  const ruled = maskOf(
    rulings.map((ruling) => grown(boxOfRuling(ruling), 5)),
    flat,
  );
  const printed = maskOf(text, flat);
  const blotsIn = (inked: Uint8Array, light: boolean): Blot[] => {
    const pieces = regionsOf(inked, coarse.width)
      .filter((region) => region.length > 1 && !region.some((index) => printed[index]))
      .map((region) => toPiece(region, coarse.width));
    // The sheet's edge or a frame would gather in all that lies beside it.
    const isTall = ({ box }: Piece): boolean => heightOf(box) > TALLEST_PRINT * em;
    const drawings = pieces.filter((piece) => isTall(piece) && densityOf(piece) > SOLID);
    return [
      ...drawings,
      ...joinPieces(
        pieces.filter((piece) => !isTall(piece)),
        em,
      ),
    ]
      .filter(({ box }) => !text.some((word) => covers(word, middleOf(box))))
      .map((piece) => ({ box: piece.box, light, density: densityOf(piece) }));
  };
  return [
    ...blotsIn(darkerCells(coarse.data, ground.data, CONTRAST.darkInk, ruled), false),
    ...blotsIn(darkerCells(ground.data, coarse.data, CONTRAST.lightInk, ruled), true),
  ];
}
