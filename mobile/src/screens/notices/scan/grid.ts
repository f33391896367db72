import type { ReactElement } from 'react';
import type { Size } from '../../../lib/notices/device/pageSize';

export const COLUMNS = 2;
export const GAP = 12;

/** Wraps the parts of a tile by which it can be dragged: at once, or after a long press. */
export interface Grips {
  handle(part: ReactElement): ReactElement;
  surface(part: ReactElement): ReactElement;
}

export interface GridProps {
  ids: string[];
  tile: Size;
  renderTile(id: string, grips: Grips): ReactElement;
  onMove(id: string, to: number): void;
}
