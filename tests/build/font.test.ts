import { readFileSync } from 'node:fs';

test('the code font changes no glyph by itself, since React Native cannot turn ligatures off', () => {
  const font = readFileSync('node_modules/@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf');
  const substitutions = font.readUInt32BE(font.indexOf('GSUB') + 8);
  const features = substitutions + font.readUInt16BE(substitutions + 6);
  const tagAt = (i: number) => font.toString('latin1', features + 2 + 6 * i, features + 6 + 6 * i);
  // Small capitals apply only when they are asked for.
  expect(new Set(Array.from({ length: font.readUInt16BE(features) }, (_, i) => tagAt(i)))).toEqual(new Set(['smcp']));
});
