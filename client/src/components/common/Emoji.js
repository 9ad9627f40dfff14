import { Image } from 'expo-image';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EMOJI_IMAGES } from '../../constants/emojiImages.js';
import { useColors } from '../../hooks/common/useColors.js';

const FALLBACK_EMOJI = '📦';

/** A decorative illustration. `emoji` is a key of `EMOJI_IMAGES`. */
export const Emoji = memo(function Emoji({ emoji, size = 28, style }) {
  const source = EMOJI_IMAGES[emoji] ?? EMOJI_IMAGES[FALLBACK_EMOJI];
  return (
    <View aria-hidden style={style}>
      {Platform.OS === 'web' ? (
        // In a browser, expo-image forces a layout and takes three commits for each new source.
        <img src={source.uri} width={size} height={size} alt="" />
      ) : (
        <Image source={source} style={{ width: size, height: size }} accessibilityLabel="" />
      )}
    </View>
  );
});

/** An emoji on a rounded square. `color` is a colour token. */
export function EmojiTile({ emoji, color = 'primaryContainer', size = 52 }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[color] },
      ]}
    >
      <Emoji emoji={emoji} size={size * 0.66} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
