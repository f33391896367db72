import { verifyCodeSchema } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage, failureOf } from '../../api';
import { Banner, Button, Group, Text, TextField } from '../../components';
import { useServerCall } from '../../hooks/useServerCall';
import { useTextForm } from '../../hooks/useTextForm';
import { requestCode, verifyCode } from '../../store/session';

const codeSchema = verifyCodeSchema.pick({ code: true });

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { field, submit, busy, failure } = useTextForm({
    schema: codeSchema,
    name: 'code',
    send: (code) => verifyCode(email, code),
  });
  const resend = useServerCall(async () => {
    await requestCode(email);
    field.onChangeText('');
  });
  const canRetry = failure !== null && failureOf(failure) === 'unreachable';

  return (
    <>
      <Text role="status" variant="row" center>
        We sent {resend.isSuccess ? 'a new code' : 'a code'} to {email}
      </Text>
      <Group>
        <TextField
          label="Six-digit code"
          variant="heading"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
          style={styles.code}
          {...field}
        />
      </Group>
      <Button label={canRetry ? 'Try again' : 'Sign in'} busy={busy} onPress={submit} />
      {resend.error && <Banner tone="danger" message={errorMessage(resend.error)} />}
      <View>
        <Button
          variant="outlined"
          label="Resend code"
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="plain" label="Use another address" onPress={onBack} />
        <Text variant="secondary" center>
          Nothing yet? Look in your spam folder. A server without mail prints the code where it was started.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
