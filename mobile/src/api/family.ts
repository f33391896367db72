import type { Family } from '@newsletter/shared';
import { http } from './client';

export type FamilyEdit = Partial<Pick<Family, 'name' | 'schoolYearStartMonth'>>;

export const familyCalls = {
  create: async (name: string): Promise<Family> => (await http.post<Family>('/family', { name })).data,
  join: async (code: string): Promise<Family> => (await http.post<Family>('/family/join', { code })).data,
  update: async (edit: FamilyEdit): Promise<Family> => (await http.patch<Family>('/family', edit)).data,
  renewCode: async (): Promise<Family> => (await http.post<Family>('/family/code')).data,
  removeMember: async (id: string): Promise<Family> =>
    (await http.delete<Family>(`/family/members/${id}`)).data,
  leave: async (): Promise<void> => void (await http.post('/family/leave')),
};
