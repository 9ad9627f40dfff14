import { LIMITS } from '@tallybag/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Text } from '../common/Text.js';
import { LevelMeter } from './LevelMeter.js';

const BUTTON_SIZE = 84;
const RING_WIDTH = 12;
const RING_OPACITY = 0.16;

function formatDuration(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** The level meter, the timer and the round button that starts or stops the recording. */
export function RecordingControls({ recording, canStart, onStart, onStop }) {
  const { t } = useTranslation('ai');
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const isRecording = recording.status !== 'stopped';
  const isDisabled = !isRecording && !canStart;
  // A double tap would otherwise start the recording and stop it again.
  useEffect(absorbSecondTap, [isRecording]);

  return (
    <View style={styles.controls}>
      {isRecording && <LevelMeter levels={recording.levels} />}
      <Text variant="label" color="textSecondary" isNumeric>
        {t('voice.timer', {
          elapsed: formatDuration(recording.elapsedSeconds),
          limit: formatDuration(LIMITS.audioSeconds),
        })}
      </Text>
      <View style={styles.ringFrame}>
        {!isDisabled && <View style={[styles.ring, { backgroundColor: colors.ai }]} />}
        <IconButton
          icon={isRecording ? 'stop' : 'mic'}
          label={t(isRecording ? 'voice.stop' : 'voice.start')}
          color={isDisabled ? 'textSecondary' : 'onAi'}
          background={isDisabled ? 'disabledContainer' : 'ai'}
          size={BUTTON_SIZE}
          iconSize={isRecording ? 28 : 34}
          disabled={isDisabled}
          onPress={isRecording ? onStop : onStart}
        />
      </View>
      {/* At large text the transcript needs the room. */}
      {!isTextLarge && (
        <Text
          variant="paragraph"
          color="textSecondary"
          isCentered
          aria-hidden
          style={isDisabled && styles.invisible}
        >
          {t(isRecording ? 'voice.stopHint' : 'voice.startHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  invisible: { opacity: 0 },
  ringFrame: { padding: RING_WIDTH },
  ring: { position: 'absolute', inset: 0, opacity: RING_OPACITY, borderRadius: RADIUS.full },
});
