/** Membership is the server's to decide, so these calls need a connection, and reject without one. */
import type { Family } from '@newsletter/shared';
import { familyCalls, type FamilyEdit } from '../api/family';
import { activeEngine } from './copy';
import { useRecords } from './records';
import { changeUser } from './session';

export const useFamily = (): Family | null => useRecords((view) => view.family);

function show(family: Family): void {
  activeEngine()?.showFamily(family);
  void activeEngine()?.pull();
}

async function enter(family: Family): Promise<void> {
  await changeUser({ familyId: family.id });
  show(family);
}

export const createFamily = async (name: string): Promise<void> => enter(await familyCalls.create(name));
export const joinFamily = async (code: string): Promise<void> => enter(await familyCalls.join(code));
export const updateFamily = async (edit: FamilyEdit): Promise<void> => show(await familyCalls.update(edit));
export const renewCode = async (): Promise<void> => show(await familyCalls.renewCode());
export const removeMember = async (id: string): Promise<void> => show(await familyCalls.removeMember(id));

/** Drops unsent work, so warn of that first. */
export async function leaveFamily(): Promise<void> {
  await familyCalls.leave();
  await changeUser({ familyId: null });
}
