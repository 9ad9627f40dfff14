import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FONTS, SIZES, SPACING } from '../../constants/theme.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/layout/Card.js';
import { ScrollFade } from '../common/layout/ScrollFade.js';
import { Chip } from '../common/controls/Chip.js';
import { Text } from '../common/Text.js';

const ACTIVE_BADGE = { icon: 'mic', color: 'ai', background: 'aiContainer' };
const BADGES = {
  ready: { icon: 'mic-outline', color: 'textSecondary' },
  starting: ACTIVE_BADGE,
  recording: ACTIVE_BADGE,
  stopped: { icon: 'stop', color: 'textSecondary' },
  interrupted: { icon: 'pause', color: 'textSecondary' },
  limit: { icon: 'timer-outline', color: 'warning', background: 'warningContainer' },
};

function getDisplayStatus({ status, stopReason, elapsedSeconds }) {
  if (stopReason === 'limit' || stopReason === 'interrupted') {
    return stopReason;
  }
  return status === 'stopped' && elapsedSeconds === 0 ? 'ready' : status;
}

/** The live transcript, scrolled to its end. An announcement would be recorded, so it has none. */
export function TranscriptCard({ recording, onClear }) {
  const { t } = useTranslation('ai');
  const scrollRef = useRef(null);
  const { transcript, pendingCount, failedCount } = recording;
  const status = getDisplayStatus(recording);
  const isStopped = recording.status === 'stopped';
  const isIncomplete = !isStopped || pendingCount > 0;
  const placeholderKey = pendingCount > 0 ? 'voice.transcribing' : 'voice.example';

  function scrollToEnd() {
    if (transcript) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge label={t(`voice.status.${status}`)} {...BADGES[status]} />
        {isStopped && recording.elapsedSeconds > 0 && (
          <Chip label={t('voice.startOver')} color="primary" background={null} onPress={onClear} />
        )}
      </View>
      <View style={styles.scrollFrame}>
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          tabIndex={0}
          onContentSizeChange={scrollToEnd}
          onLayout={scrollToEnd}
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          {transcript ? (
            <Text variant="headline" style={styles.transcript}>
              {transcript[0].toUpperCase() + transcript.slice(1)}
              {isIncomplete && '…'}
            </Text>
          ) : (
            <Text variant="headline" color="textSecondary" style={styles.example}>
              {t(placeholderKey)}
            </Text>
          )}
        </ScrollView>
        <ScrollFade edge="top" color="surface" />
      </View>
      {failedCount > 0 && (
        <Text variant="caption" color="warning">
          {t('voice.untranscribed')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: 20, paddingTop: SPACING.md },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  scrollFrame: { flexGrow: 1, marginTop: -SPACING.sm },
  scroll: { height: 102 + SIZES.topFade },
  scrollContent: { paddingTop: SIZES.topFade },
  transcript: { fontFamily: FONTS.bold, lineHeight: 34 },
  example: { fontFamily: FONTS.medium, lineHeight: 34 },
});
