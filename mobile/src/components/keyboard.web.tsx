// A browser moves the focused field clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView, KeyboardAvoidingView } from 'react-native';
