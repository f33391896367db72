const fs = require('node:fs');
const path = require('node:path');
const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const { getDefaultConfig } = require('expo/metro-config');
const subsetFont = require('subset-font');

const ALL_ICONS =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const SOURCE = path.join(__dirname, 'src');
// Not under .cache: the path becomes the font's address, and servers hide dot folders.
const USED_ICONS = path.join(__dirname, '..', 'node_modules', '_generated', 'icons.ttf');

/** The whole icon font would be a third of the browser's first load, so it gets the icons that the source names. */
async function writeUsedIcons() {
  const characters = fs
    .readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(
      (file) => fs.readFileSync(path.join(SOURCE, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    )
    .filter((word) => Object.hasOwn(glyphs, word))
    .map((name) => String.fromCodePoint(glyphs[name]));
  fs.mkdirSync(path.dirname(USED_ICONS), { recursive: true });
  fs.writeFileSync(USED_ICONS, await subsetFont(fs.readFileSync(ALL_ICONS), characters.join('')));
}

module.exports = async () => {
  await writeUsedIcons();
  const config = getDefaultConfig(__dirname);
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      platform === 'web' && name.endsWith('/Ionicons.ttf') ? USED_ICONS : name,
      platform,
    );
  return config;
};
