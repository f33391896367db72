import { dayOf, type Family, LIMITS } from '@newsletter/shared';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { askToConfirm, Button, Card, showToast, Text } from '../../components';
import { toastError, useServerCall } from '../../hooks/useServerCall';
import { shareText } from '../../lib/device/share';
import { formatClock, formatDay } from '../../lib/format';
import { PRODUCT_NAME } from '../../lib/productName';
import { renewCode } from '../../store/family';
import { useServerAddress } from '../../store/serverAddress';
import { radius, spacing, themedStyles, useTheme } from '../../theme';
import { ThemeContext } from '../../theme/context';

async function copy(text: string, done: string): Promise<void> {
  showToast({
    message: (await setStringAsync(text)) ? done : 'Copying is not allowed here. Select the code instead.',
  });
}

function standing({ inviteExpiresAt, members }: Family, expired: boolean, isOwner: boolean): string {
  if (members.length >= LIMITS.membersPerFamily)
    return `The family is full: it can have ${LIMITS.membersPerFamily} members.`;
  if (expired)
    return isOwner ? 'This code has expired.' : 'This code has expired. Ask the owner for a new one.';
  return `Valid until ${formatDay(dayOf(new Date(inviteExpiresAt)))}, ${formatClock(inviteExpiresAt)}`;
}

interface InviteCardProps {
  family: Family;
  isOwner: boolean;
  now: string;
}

export function InviteCard({ family, isOwner, now }: InviteCardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const plain = useMemo(() => ({ ...theme, font: 'system' as const }), [theme]);
  const address = useServerAddress();
  const renew = useServerCall(renewCode, toastError);
  const { inviteCode, name } = family;
  const expired = family.inviteExpiresAt <= now;

  const share = async (): Promise<void> => {
    const invitation = `Join ${name} on ${PRODUCT_NAME}: sign in at ${address} and enter the code ${inviteCode}.`;
    if (!(await shareText(invitation))) await copy(invitation, 'Invitation copied. Paste it into a message.');
  };
  const askToRenew = async (): Promise<void> => {
    const message = `${inviteCode} stops working. Everyone who has joined stays.`;
    if (expired || (await askToConfirm({ title: 'Make a new code?', message, confirmLabel: 'New code' })))
      renew.mutate();
  };

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" aria-level={2} variant="subheading">
          Invitation code
        </Text>
        <Text variant="secondary">A partner or grandparent enters it after signing in.</Text>
      </View>
      <View style={styles.box}>
        {/* In handwriting a 5 looks like an S, and a 2 like a Z. */}
        <ThemeContext value={plain}>
          <Text
            selectable
            testID="invite-code"
            variant="display"
            tone={expired ? 'muted' : 'text'}
            maxScale={1.4}
            center
            style={[styles.code, expired && styles.expired]}
          >
            {inviteCode}
          </Text>
        </ThemeContext>
        <Text variant="secondary" tone={expired ? 'warning' : 'muted'} center>
          {standing(family, expired, isOwner)}
        </Text>
      </View>
      <View style={styles.buttons}>
        {!expired && (
          <>
            <Button
              compact
              variant="tinted"
              icon="copy-outline"
              label="Copy"
              style={styles.button}
              onPress={() => void copy(inviteCode, 'Code copied')}
            />
            <Button
              compact
              icon="share-outline"
              label="Share"
              style={styles.button}
              onPress={() => void share().catch(toastError)}
            />
          </>
        )}
        {isOwner && (
          <Button
            compact
            variant={expired ? 'filled' : 'plain'}
            icon="refresh"
            label="Regenerate code"
            busy={renew.isPending}
            style={[styles.renew, !expired && styles.quiet]}
            onPress={() => void askToRenew()}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 12 },
  box: {
    gap: spacing.xs,
    padding: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  code: { letterSpacing: 6, paddingLeft: 6 },
  expired: { textDecorationLine: 'line-through' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
  renew: { width: '100%' },
  quiet: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
