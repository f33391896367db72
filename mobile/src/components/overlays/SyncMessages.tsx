import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissReminder, useArrivedReminder } from '../../lib/reminders/arrivals';
import { openTab } from '../../navigation/navigationRef';
import { dismissRefusal, dismissStorageFailure, useSyncStatus } from '../../store/records';
import { radius, spacing, themedStyles } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Rise } from './Rise';
import { Tappable } from '../Tappable';
import { Text, type Tone } from '../Text';

/** What must be seen on whichever screen is open. It floats, so that nothing beneath it moves. */
export function SyncMessages(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { reminder } = useArrivedReminder();
  const { refusals, storageFailed } = useSyncStatus();
  const [refusal] = refusals;
  const openHome = (): void => {
    dismissReminder();
    openTab('Home');
  };
  return (
    <View style={[styles.place, { top: insets.top + spacing.sm }]}>
      {storageFailed && (
        <Message
          icon="warning"
          tone="danger"
          title="This device could not save"
          body="Its storage may be full. Free some space, and keep the app open until your changes are sent."
          onDismiss={dismissStorageFailure}
        />
      )}
      {refusal && (
        <Message
          key={refusal.id}
          icon="alert-circle"
          tone="danger"
          title={`${refusal.action} did not go through`}
          body={refusal.reason}
          onDismiss={() => dismissRefusal(refusal.id)}
        />
      )}
      {reminder && (
        <Message
          key={reminder.key}
          icon="notifications"
          tone="accent"
          title={reminder.title}
          body={reminder.body}
          onPress={openHome}
          onDismiss={dismissReminder}
        />
      )}
    </View>
  );
}

interface MessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  onPress?: () => void;
  onDismiss: () => void;
}

function Message({ icon, tone, title, body, onPress, onDismiss }: MessageProps): ReactElement {
  const styles = useStyles();
  const Body = onPress ? Tappable : View;
  return (
    <Rise from={-16}>
      <View role="alert" aria-live="assertive" style={styles.message}>
        <Body onPress={onPress} style={styles.body}>
          <Icon name={icon} tone={tone} size={22} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={3} maxScale={1.5}>
              {title}
            </Text>
            <Text variant="note" numberOfLines={6} maxScale={1.5}>
              {body}
            </Text>
          </View>
        </Body>
        <IconButton icon="close" label="Dismiss" tone="muted" size={20} onPress={onDismiss} />
      </View>
    </Rise>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  message: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 24px #00000059',
  },
  body: { flex: 1, flexDirection: 'row', gap: 10, padding: 14, paddingRight: 0 },
  words: { flex: 1, gap: 2 },
}));
