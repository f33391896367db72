import { entrySchema } from '../schemas/entry.ts';

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
export const at = (second: number) => new Date(Date.UTC(2027, 2, 1, 0, 0, second)).toISOString();

export const entryFields = (fields = {}) =>
  entrySchema.parse({ title: 'Sports day', date: '2027-03-12', updatedAt: at(0), ...fields });

export const anEntry = (fields = {}) => ({
  id: uuid(1),
  familyId: 'f',
  createdBy: 'u',
  ...entryFields(fields),
});
