import { createFamilySchema, LIMITS, type Member } from '@newsletter/shared';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  askToConfirm,
  Avatar,
  Badge,
  Button,
  EmptyState,
  Group,
  IconButton,
  Row,
  Screen,
} from '../../components';
import { RenameRow } from '../../components/form/RenameRow';
import { toastError, useServerCall } from '../../hooks/useServerCall';
import { askToGo } from './askToGo';
import { fateOfFamily } from '../../lib/family/leaving';
import type { TabProps } from '../../navigation/routes';
import { leaveFamily, removeMember, updateFamily, useFamily } from '../../store/family';
import { refresh, stampNow, useChildren } from '../../store/records';
import { useSession } from '../../store/session';
import { InviteCard } from './InviteCard';

export function FamilyScreen({ navigation }: TabProps<'Family'>): ReactElement {
  const family = useFamily();
  const children = useChildren();
  const userId = useSession(({ user }) => user?.id ?? '');
  const remove = useServerCall(removeMember, toastError);
  const leave = useServerCall(leaveFamily, toastError);
  // Coming back to the tab draws it again, so that a code that has since expired says so.
  useIsFocused();

  if (!family) {
    return (
      <Screen title="Family">
        <EmptyState
          icon="cloud-offline-outline"
          title="Not loaded yet"
          message="Your family will appear once the server can be reached."
        >
          <Button label="Try again" onPress={() => void refresh()} />
        </EmptyState>
      </Screen>
    );
  }

  const isOwner = family.ownerId === userId;
  const askToRemove = async ({ id, displayName }: Member): Promise<void> => {
    const message =
      'They lose the calendar and its reminders, and the invitation code is renewed. Their entries stay.';
    if (
      await askToConfirm({ title: `Remove ${displayName}?`, message, confirmLabel: 'Remove', danger: true })
    )
      remove.mutate(id);
  };
  const askToLeave = async (): Promise<void> => {
    if (await askToGo(`Leave ${family.name}?`, 'Leave', fateOfFamily(family, userId))) leave.mutate();
  };

  return (
    <Screen title="Family">
      <Group>
        <RenameRow
          icon="home-outline"
          label="Family name"
          schema={createFamilySchema}
          name="name"
          initial={family.name}
          send={(name) => updateFamily({ name })}
        />
        <Row
          icon="happy-outline"
          label="Children"
          value={children.map(({ name }) => name).join(', ') || 'None yet'}
          onPress={() => navigation.navigate('Children')}
        />
      </Group>
      <Group title={`Members · ${family.members.length} of ${LIMITS.membersPerFamily}`}>
        {family.members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar name={member.displayName} />}
            label={member.id === userId ? `${member.displayName} (you)` : member.displayName}
            detail={member.email}
            tag={member.id === family.ownerId && <Badge label="Owner" />}
            trailing={
              isOwner &&
              member.id !== userId && (
                <IconButton
                  icon="person-remove-outline"
                  size={20}
                  tone="muted"
                  label={`Remove ${member.displayName}`}
                  disabled={remove.isPending}
                  onPress={() => void askToRemove(member)}
                />
              )
            }
          />
        ))}
      </Group>
      <InviteCard family={family} isOwner={isOwner} now={stampNow()} />
      <Group>
        <Row
          icon="exit-outline"
          tone="danger"
          label="Leave family"
          trailing={null}
          disabled={leave.isPending}
          onPress={() => void askToLeave()}
        />
      </Group>
    </Screen>
  );
}
