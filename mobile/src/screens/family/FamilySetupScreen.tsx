import { createFamilySchema, joinFamilySchema } from '@newsletter/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Group,
  IconDisc,
  type IconName,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useTextForm } from '../../hooks/useTextForm';
import { createFamily, joinFamily } from '../../store/family';
import { useSession } from '../../store/session';
import { spacing } from '../../theme';
import { AccountActions } from '../settings/AccountActions';

export function FamilySetupScreen(): ReactElement {
  const { user, explanation } = useSession();
  const create = useTextForm({ schema: createFamilySchema, name: 'name', send: createFamily });
  const join = useTextForm({ schema: joinFamilySchema, name: 'code', send: joinFamily });
  return (
    <Screen title="Set up your family" subtitle="One calendar for all of you.">
      {explanation && <Banner tone="warning" message={explanation} />}
      <Choice icon="home" title="Start a new family" detail="You can invite the others afterwards.">
        <Group>
          <TextField
            label="Family name"
            placeholder="Such as The Parks"
            autoCapitalize="words"
            enterKeyHint="done"
            {...create.field}
          />
        </Group>
        <Button label="Create family" busy={create.busy} disabled={join.busy} onPress={create.submit} />
      </Choice>
      <Choice icon="people" title="Join your family" detail="Any member has the code on their Family tab.">
        <Group>
          <TextField
            label="Invitation code"
            placeholder="6 letters and digits"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            style={join.field.value !== '' && styles.code}
            {...join.field}
          />
        </Group>
        <Button
          variant="tinted"
          label="Join with code"
          busy={join.busy}
          disabled={create.busy}
          onPress={join.submit}
        />
      </Choice>
      <AccountActions hint={`Signed in as ${user?.email}`} />
    </Screen>
  );
}

function Choice({
  icon,
  title,
  detail,
  children,
}: {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.choice}>
      <View style={styles.heading}>
        <IconDisc icon={icon} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text variant="secondary">{detail}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: spacing.xs },
  words: { flex: 1 },
  code: { textTransform: 'uppercase', letterSpacing: 2 },
});
