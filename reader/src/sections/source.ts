import type { Source } from '@newsletter/shared';
import { enclose } from '../geometry.ts';
import type { Passage } from '../layout/types.ts';
import type { PageText } from '../text/types.ts';

/** Where the passages lie on the page of the first. */
export function sourceOf(passages: Passage[], pages: PageText[]): Source {
  const page = passages[0]?.page ?? 1;
  const { width = 1, height = 1 } = pages.find(({ number }) => number === page) ?? {};
  const box = enclose(passages.filter((passage) => passage.page === page).map((passage) => passage.box));
  const share = (edge: number, whole: number): number =>
    Math.round(Math.min(1, Math.max(0, edge / whole)) * 1e4) / 1e4;
  return {
    page,
    region: {
      left: share(box.left, width),
      top: share(box.top, height),
      right: share(box.right, width),
      bottom: share(box.bottom, height),
    },
  };
}

export const clip = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length - 1)}…` : text;
