import { useState } from 'react';
import { Image, View } from 'react-native';
import { AppText } from './ui/AppText';
import type { PackageIcon } from './inspect/icon/icon';
import { themedStyles } from './Theme';

const SIZE = 64;
// A launcher shows the middle two thirds of an adaptive icon's layers.
const LAYER_SIZE = SIZE * 1.5;

/** The package's bitmap, or a tile with its first letter where there is none or it cannot be decoded. */
export function OverviewIcon({ icon, name }: { icon: PackageIcon | null; name: string }) {
  const styles = useStyles();
  const [undecodable, setUndecodable] = useState<PackageIcon | null>(null);
  if (!icon || icon === undecodable) {
    const [letter = '?'] = name.trim();
    return (
      <View aria-hidden style={[styles.frame, styles.tile]}>
        <AppText allowFontScaling={false} style={styles.letter}>
          {letter.toUpperCase()}
        </AppText>
      </View>
    );
  }
  const layer = (uri: string) => (
    <Image
      source={{ uri }}
      // Decodes at the size shown, so that a huge bitmap cannot exhaust memory.
      resizeMethod="resize"
      resizeMode="contain"
      onError={() => setUndecodable(icon)}
      style={icon.adaptive ? styles.layer : styles.whole}
    />
  );
  return (
    <View
      aria-hidden
      testID="package-icon"
      style={[
        styles.frame,
        icon.adaptive && styles.tile,
        !!icon.backgroundColor && { backgroundColor: icon.backgroundColor },
      ]}
    >
      {icon.backgroundUri && layer(icon.backgroundUri)}
      {layer(icon.uri)}
    </View>
  );
}

const useStyles = themedStyles(({ tones, onTone }) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
  tile: { backgroundColor: tones.accent },
  letter: { fontSize: 32, lineHeight: 40, fontWeight: 'bold', color: onTone },
  whole: { width: SIZE, height: SIZE },
  layer: { position: 'absolute', width: LAYER_SIZE, height: LAYER_SIZE },
}));
