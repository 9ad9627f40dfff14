import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EMOJI_IMAGES } from '../../constants/emojiImages.js';
import { useColors } from '../../hooks/common/useColors.js';

// Metro omits this `require` on the web, which then loads the library only after Home.
const Image = Platform.OS === 'web' ? null : require('expo-image').Image;

const FALLBACK_EMOJI = '📦';
// A browser paints an image that is not positioned below the views before it.
const IMG_STYLE = { position: 'relative' };

/** A decorative illustration. `emoji` is a key of `EMOJI_IMAGES`. */
export const Emoji = memo(function Emoji({ emoji, size = 28, style }) {
  const source = EMOJI_IMAGES[emoji] ?? EMOJI_IMAGES[FALLBACK_EMOJI];
  const image =
    Platform.OS === 'web' ? (
      // In a browser, expo-image forces a layout and takes three commits for each new source.
      <img aria-hidden src={source.uri} width={size} height={size} alt="" style={IMG_STYLE} />
    ) : (
      <Image accessible={false} source={source} style={{ width: size, height: size }} />
    );
  return style ? <View style={style}>{image}</View> : image;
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
