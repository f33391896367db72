import { requestCodeSchema } from '@newsletter/shared';
import { type ReactElement, useState } from 'react';
import { canChangeServer, errorMessage, failureOf } from '../../api';
import { Button, Group, Text, TextField } from '../../components';
import { useTextForm } from '../../hooks/useTextForm';
import { setServerAddress, useServerAddress } from '../../store/serverAddress';
import { requestCode } from '../../store/session';

interface EmailStepProps {
  initial: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initial, onSent }: EmailStepProps): ReactElement {
  const storedAddress = useServerAddress();
  const [address, setAddress] = useState(storedAddress);
  const [addressError, setAddressError] = useState<string>();
  const [showsAddress, setShowsAddress] = useState(canChangeServer && !storedAddress);

  const send = async (email: string): Promise<void> => {
    try {
      if (showsAddress) await setServerAddress(address);
      setAddressError(undefined);
    } catch (error) {
      return setAddressError(errorMessage(error));
    }
    await requestCode(email);
    onSent(email);
  };
  const { field, submit, busy, failure } = useTextForm({
    schema: requestCodeSchema,
    name: 'email',
    initial,
    send,
  });
  const canRetry = failure !== null && failureOf(failure) !== 'refused';

  return (
    <>
      <Group>
        {showsAddress && (
          <TextField
            label="Server address"
            placeholder="https://notices.example.org"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={address}
            error={addressError}
            onChangeText={setAddress}
          />
        )}
        <TextField
          label="E-mail address"
          placeholder="name@example.org"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          {...field}
        />
      </Group>
      <Button label={canRetry ? 'Try again' : 'Send code'} busy={busy} onPress={submit} />
      <Text variant="secondary" center>
        No password needed: we e-mail you a six-digit code.
      </Text>
      {canChangeServer && !showsAddress && (
        <Button compact variant="plain" label="Change server" onPress={() => setShowsAddress(true)} />
      )}
    </>
  );
}
