/** Matches the ids of the form `owner/...` as one stretch of the id index ("0" is the character after "/"). */
export const idsUnder = (ownerId: string): { $gte: string; $lt: string } => ({
  $gte: `${ownerId}/`,
  $lt: `${ownerId}0`,
});

export const ownerOf = (id: string): string => id.slice(0, id.indexOf('/'));
