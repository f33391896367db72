import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ScanScreen(): ReactElement {
  return <View />;
}
