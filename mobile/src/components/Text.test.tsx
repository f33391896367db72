import fs from 'node:fs';
import path from 'node:path';
import { render, screen, waitFor } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { Themed } from '../theme/Themed';
import { Input } from './form/Input';
import { Text } from './Text';

jest.mock('expo-font', () => ({ isLoaded: () => false, loadAsync: jest.fn(async () => {}) }));
beforeEach(() => jest.mocked(loadAsync).mockClear());

const SOURCE = path.join(__dirname, '..');
const filesMatching = (pattern: RegExp) =>
  fs
    .readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter(
      (file) =>
        /(?<!\.test)\.tsx?$/.test(file) && pattern.test(fs.readFileSync(path.join(SOURCE, file), 'utf8')),
    )
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();

const page = (font, theme = 'dark') => (
  <Themed theme={theme} accent="blue" font={font}>
    <Text>Gym shoes</Text>
    <Input aria-label="Title" />
  </Themed>
);

test('only the wrappers use the platform’s text, text box, button or alert', () => {
  const bare =
    /import \{[^}]*(?<!type )\b(Text|TextInput|Button|Alert)\b[^}]*\} from 'react-native'|Animated\.Text/;
  expect(filesMatching(bare)).toEqual(['components/Text.tsx', 'components/form/Input.tsx']);
});

test('only the theme sets a font’s size or weight', () => {
  expect(filesMatching(/\bfont(Size|Weight):/)).toEqual(['theme/typography.ts']);
});

test('text may grow to double size, and the system font fetches nothing', async () => {
  render(page('system'));
  expect(await screen.findByText('Gym shoes')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByLabelText('Title')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(loadAsync).not.toHaveBeenCalled();
});

test('a new theme and font reach text that is already on screen', async () => {
  render(page('system'));
  screen.rerender(page('handwriting-a', 'chalkboard-green'));
  const chalk = { fontFamily: 'PatrickHand', color: '#F6F3E7', fontSize: 19 };
  await waitFor(() => expect(screen.getByText('Gym shoes')).toHaveStyle(chalk));
  expect(screen.getByLabelText('Title')).toHaveStyle(chalk);
});

test('a font that cannot be fetched leaves the system font', async () => {
  jest.mocked(loadAsync).mockRejectedValueOnce(new Error('offline'));
  render(page('handwriting-b'));
  await waitFor(() => expect(loadAsync).toHaveBeenCalled());
  expect(screen.getByText('Gym shoes')).toHaveStyle({ fontSize: 16 });
});
