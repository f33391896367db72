import { bandLabel, bandOn, LIMITS } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { Avatar, Badge, Button, EmptyState, Group, Row, Screen, SelectRow } from '../../components';
import { toastError, useServerCall } from '../../hooks/useServerCall';
import { useToday } from '../../hooks/useToday';
import { moveSchoolYearStart } from '../../lib/family/schoolYear';
import { formatDay, MONTHS } from '../../lib/format';
import type { StackProps } from '../../navigation/routes';
import { useChildren, useSchoolYearStart } from '../../store/records';

const MONTH_OPTIONS = MONTHS.map((month) => ({
  value: Number(month),
  label: formatDay(`2000-${month}-01`, 'month'),
}));

export function ChildrenScreen({ navigation, route }: StackProps<'Children'>): ReactElement {
  const children = useChildren();
  const today = useToday();
  const startMonth = useSchoolYearStart();
  const moveStart = useServerCall((month: number) => moveSchoolYearStart(month, today), toastError);
  const add = (): void => navigation.navigate('ChildForm');
  const isEmpty = children.length === 0;
  const isFull = children.length >= LIMITS.childrenPerFamily;

  return (
    <Screen
      title="Children"
      leading="back"
      footer={
        route.params?.firstRun && (
          <Button
            label={isEmpty ? 'Skip for now' : 'Continue'}
            variant={isEmpty ? 'plain' : 'filled'}
            onPress={navigation.goBack}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="happy-outline"
          title="No children yet"
          message="Add each child, and notices will sort themselves by who they are for."
        >
          <Button icon="add" label="Add child" onPress={add} />
        </EmptyState>
      ) : (
        <Group hint={isFull ? `A family can hold ${LIMITS.childrenPerFamily} children.` : undefined}>
          {children.map((child) => (
            <Row
              key={child.id}
              leading={<Avatar name={child.name} color={child.color} size={40} />}
              label={child.name}
              detail={[`Born ${formatDay(child.birthDate, 'date')}`, child.className]
                .filter(Boolean)
                .join(' · ')}
              tag={<Badge label={bandLabel(bandOn(child, today, startMonth))} />}
              onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
            />
          ))}
          {!isFull && <Row icon="add-circle" tone="accent" label="Add child" trailing={null} onPress={add} />}
        </Group>
      )}
      <Group hint="Children move up a grade in this month.">
        <SelectRow
          label="School year starts"
          value={moveStart.isPending ? moveStart.variables : startMonth}
          options={MONTH_OPTIONS}
          onChange={moveStart.mutate}
        />
      </Group>
    </Screen>
  );
}
