import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Screen, Text } from '../../components';
import { PRODUCT_NAME } from '../../lib/productName';
import { useSession } from '../../store/session';
import { spacing, useTextScale } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WelcomePicture } from './WelcomePicture';

export function WelcomeScreen(): ReactElement {
  const explanation = useSession((session) => session.explanation);
  const hasRoom = useTextScale() < 1.5;
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  const onSent = (to: string): void => {
    setEmail(to);
    setCodeSent(true);
  };
  return (
    <Screen>
      <View style={styles.column}>
        {hasRoom && <WelcomePicture />}
        <View style={styles.titles}>
          <Text role="heading" variant="display" maxScale={1.5} center>
            {PRODUCT_NAME}
          </Text>
          <Text tone="muted" center>
            Photograph a notice. The whole family knows what is on, and what to pack.
          </Text>
        </View>
        {explanation && <Banner message={explanation} />}
        {codeSent ? (
          <CodeStep email={email} onBack={() => setCodeSent(false)} />
        ) : (
          <EmailStep initial={email} onSent={onSent} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: spacing.sm,
  },
  titles: { gap: spacing.sm, marginVertical: spacing.md },
});
