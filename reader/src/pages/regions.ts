/** Groups the set pixels of a mask into touching regions, each a list of pixel indices. Clears the mask. */
export function regionsOf(mask: Uint8Array, width: number): number[][] {
  const regions: number[][] = [];
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed))
    regions.push(flood(mask, width, [seed]));
  return regions;
}

/** The set pixels that can be reached from the seeds, which it clears. */
export function flood(mask: Uint8Array, width: number, seeds: number[]): number[] {
  const reached: number[] = [];
  const visit = (index: number): void => {
    if (!mask[index]) return;
    mask[index] = 0;
    reached.push(index);
  };
  seeds.forEach(visit);
  for (let next = 0; next < reached.length; next++) {
    const index = reached[next]!;
    const x = index % width;
    if (x > 0) visit(index - 1);
    if (x < width - 1) visit(index + 1);
    if (index >= width) visit(index - width);
    if (index < mask.length - width) visit(index + width);
  }
  return reached;
}
