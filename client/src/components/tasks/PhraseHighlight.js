import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

/** Returns `text` in three parts, of which the first and last make up `name`, or null. */
function splitAroundPhrase(text, name) {
  const words = text.trim().split(' ');
  const nameWords = name.split(' ');
  const phraseIndex = words.findIndex((word, index) => word !== nameWords[index]);
  const afterIndex = phraseIndex + words.length - nameWords.length;
  const [before, after] = [words.slice(0, phraseIndex), words.slice(afterIndex)];
  if (text.startsWith(' ') || phraseIndex < 0 || [...before, ...after].join(' ') !== name) {
    return null;
  }
  const phrase = words.slice(phraseIndex, afterIndex).join(' ');
  return [[...before, ''].join(' '), phrase, ['', ...after].join(' ')];
}

/**
 * Tints the words of an input's `text` that are not in `name`. It lies behind the input, which cannot
 * style a part of its value, and hides when the input is shorter than its text and so may scroll.
 */
export function PhraseHighlight({ text, name, style }) {
  const colors = useColors();
  const [frameHeight, setFrameHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const [before, phrase, after] = splitAroundPhrase(text, name) ?? [];

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      style={[styles.frame, textHeight > frameHeight + 1 && styles.hidden]}
    >
      <Text
        onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}
        style={[styles.text, style, { color: colors.surface }]}
      >
        {before}
        <Text
          style={[
            styles.phrase,
            { color: colors.aiContainer, backgroundColor: colors.aiContainer },
          ]}
        >
          {phrase}
        </Text>
        {after}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  hidden: { opacity: 0 },
  text: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: TYPOGRAPHY.body.fontSize },
  phrase: { borderRadius: SPACING.xs },
});
