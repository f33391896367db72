import { LIMITS } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Input, Text } from '../../../components';
import { spacing, TOUCH } from '../../../theme';

const PLACEHOLDER = 'Name this notice';

/** The notice's title as a heading that can be typed over. An unseen copy of the text gives the box its height. */
export function TitleField({
  value,
  onChange,
}: {
  value: string;
  onChange: (title: string) => void;
}): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="heading" style={[styles.words, styles.copy]}>
        {value || PLACEHOLDER}{' '}
      </Text>
      <View style={styles.pencil}>
        <Icon name="create-outline" />
      </View>
      <Input
        multiline
        blurOnSubmit
        scrollEnabled={false}
        aria-label="Notice title"
        variant="heading"
        enterKeyHint="done"
        placeholder={PLACEHOLDER}
        maxLength={LIMITS.titleLength}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\n/g, ' '))}
        style={[StyleSheet.absoluteFill, styles.words, styles.box]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    minHeight: TOUCH,
    paddingTop: 10,
    paddingBottom: 10,
    paddingLeft: spacing.xs,
    paddingRight: TOUCH,
  },
  copy: { opacity: 0 },
  box: { overflow: 'hidden', textAlignVertical: 'top' },
  pencil: { position: 'absolute', top: 12, right: 15 },
});
