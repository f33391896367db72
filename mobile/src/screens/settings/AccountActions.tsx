import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { toastError, useServerCall } from '../../hooks/useServerCall';
import { askToGo } from '../family/askToGo';
import { fateOfFamily } from '../../lib/family/leaving';
import { useFamily } from '../../store/family';
import { deleteAccount, signOut, useSession } from '../../store/session';

export function AccountActions({ hint }: { hint?: string }): ReactElement {
  const family = useFamily();
  const userId = useSession(({ user }) => user?.id ?? '');
  const erase = useServerCall(deleteAccount, toastError);

  const askToSignOut = async (): Promise<void> => {
    const consequence = 'The calendar and its reminders leave this device until you sign in again.';
    if (!family || (await askToGo('Sign out?', 'Sign out', consequence))) await signOut();
  };
  const askToErase = async (): Promise<void> => {
    const consequence = `This cannot be undone. ${family ? fateOfFamily(family, userId) : ''}`;
    if (await askToGo('Delete your account?', 'Delete account', consequence)) erase.mutate();
  };

  return (
    <Group hint={hint}>
      <Row
        icon="log-out-outline"
        label="Sign out"
        trailing={null}
        onPress={() => void askToSignOut().catch(toastError)}
      />
      <Row
        icon="trash-outline"
        tone="danger"
        label="Delete account"
        trailing={null}
        disabled={erase.isPending}
        onPress={() => void askToErase()}
      />
    </Group>
  );
}
