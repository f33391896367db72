/** Things that are asked for. A request that is not `plain` counts only in the paragraph of its event. */
export interface Request {
  things: string[];
  isPlain: boolean;
}

export const NOTHING: Request = { things: [], isPlain: false };
export const plain = (things: string[]): Request => ({ things, isPlain: true });
export const implied = (things: string[]): Request => ({ things, isPlain: false });
