import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NoticesScreen(): ReactElement {
  return <View />;
}
