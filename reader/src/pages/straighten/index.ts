import { enclose, heightOf, widthOf, type Box } from '../../geometry.ts';
import { boxAround, covers, grown, middleOf, turning, type Mapping, type Point } from '../points.ts';
import { frameOf, resized, scaledSize, scaleToArea, type Raster, type Size } from '../raster.ts';
import { clamp } from '../statistics.ts';
import { boxOf, mappedLine, type TextLine } from '../textLine.ts';
import { warped } from '../warp.ts';
import { guidesIn } from './guides.ts';
import { MESH_STEP, weaveMesh } from './mesh.ts';
import { findPaper, type Paper } from './paper.ts';
import { fitSlopes } from './slopes.ts';

/** A page as it would look lying flat and upright under the camera. */
export interface FlatView extends Size {
  toPhoto: Mapping;
  /** Whether a point of the view shows the sheet, what it lies on, or nothing that the photo caught. */
  ground: (point: Point) => 'paper' | 'surroundings' | 'unseen';
  /** Pixels of the view for one of the photo. */
  scale: number;
}

const DRAFT_PIXELS = 750_000;
/** Later stages measure in pixels, so a small picture is enlarged to about the size of any other page. */
const FLAT_PIXELS = { least: 2_000_000, most: 6_000_000 };

export const unchanged = ({ width, height }: Size): FlatView => ({
  width,
  height,
  toPhoto: (point) => point,
  ground: (point) => (covers(frameOf({ width, height }), point) ? 'paper' : 'unseen'),
  scale: 1,
});

const sizeOf = (box: Box): Size => ({ width: Math.ceil(widthOf(box)), height: Math.ceil(heightOf(box)) });

/** A small copy of the photo, turned so that its text is roughly level. */
async function draftOf(photo: Raster, angle: number) {
  const scale = scaleToArea(photo, DRAFT_PIXELS);
  const { width, height } = photo;
  const [turnBack, turn] = [turning(-angle, scale), turning(angle, 1 / scale)];
  const frame = boxAround([0, width].flatMap((x) => [0, height].map((y) => turnBack({ x, y }))));
  const toPhoto: Mapping = ({ x, y }) => turn({ x: x + frame.left, y: y + frame.top });
  const toDraftPoint: Mapping = (point) => {
    const { x, y } = turnBack(point);
    return { x: x - frame.left, y: y - frame.top };
  };
  const shrink = turning(0, scale);
  const small = await resized(photo, scaledSize(photo, scale));
  return {
    picture: warped(small, sizeOf(frame), (point) => shrink(toPhoto(point))),
    toPhoto,
    toDraftPoint,
    scale,
  };
}

const nearPaper = (paper: Paper, { x, y }: Point, reach: number): boolean =>
  [0, -reach, reach].some((offset) => paper({ x: x + offset, y }) || paper({ x, y: y + offset }));

/**
 * Finds the view in which rows are level and columns plumb, from the slopes of the text, the rulings and the
 * sheet's edges. `angle` is the direction in which the photo's text reads.
 */
export async function straighten(photo: Raster, lines: TextLine[], angle: number): Promise<FlatView> {
  const [draft, paper] = await Promise.all([draftOf(photo, angle), findPaper(photo, lines)]);
  const draftLines = lines.map((line) => mappedLine(line, draft.toDraftPoint));
  const print = enclose(draftLines.map(boxOf));
  const wellInFrame = grown(frameOf(photo), -8 / draft.scale);
  const guides = guidesIn(draft.picture, draftLines, (point) => {
    const inPhoto = draft.toPhoto(point);
    return covers(wellInFrame, inPhoto) && nearPaper(paper, inPhoto, 10 / draft.scale);
  });
  const mesh = weaveMesh(
    fitSlopes(guides.rows),
    fitSlopes(guides.columns),
    middleOf(print),
    frameOf(draft.picture),
  );

  const printedAreas = draftLines.map((line) => grown(boxOf(line), MESH_STEP));
  const kept = mesh.knotsWhere(
    (knot) => paper(draft.toPhoto(knot)) || printedAreas.some((box) => covers(box, knot)),
  );
  const crop = grown(boxAround(kept), MESH_STEP);
  const [least, most] = [FLAT_PIXELS.least, FLAT_PIXELS.most].map((pixels) =>
    scaleToArea(sizeOf(crop), pixels),
  );
  const zoom = clamp(1 / draft.scale, least!, most!);
  const toPhoto: Mapping = ({ x, y }) =>
    draft.toPhoto(mesh.toDraft({ x: crop.left + x / zoom, y: crop.top + y / zoom }));
  return {
    ...scaledSize(sizeOf(crop), zoom),
    toPhoto,
    scale: zoom * draft.scale,
    ground: (point) => {
      const inPhoto = toPhoto(point);
      if (!covers(wellInFrame, inPhoto)) return 'unseen';
      return paper(inPhoto) ? 'paper' : 'surroundings';
    },
  };
}
