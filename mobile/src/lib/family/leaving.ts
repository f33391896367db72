import type { Family } from '@newsletter/shared';
import { countOf } from '../format';

/** What becomes of the family when this member goes. */
export function fateOfFamily({ members, ownerId }: Family, userId: string): string {
  const heir = members.find(({ id }) => id !== userId);
  if (!heir)
    return 'You are its last member, so the family is deleted, with its children, calendar and notices.';
  const stays = 'The calendar stays with the family, your entries included.';
  return ownerId === userId ? `${heir.displayName} becomes the owner. ${stays}` : stays;
}

/** Empty when everything has been sent. */
export function unsentWarning(changes: number, notices: number): string {
  const parts = [changes > 0 && countOf(changes, 'change'), notices > 0 && countOf(notices, 'notice')].filter(
    Boolean,
  );
  return parts.length > 0 ? `${parts.join(' and ')} not yet sent will be lost.` : '';
}
