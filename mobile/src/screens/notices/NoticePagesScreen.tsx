import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NoticePagesScreen(): ReactElement {
  return <View />;
}
