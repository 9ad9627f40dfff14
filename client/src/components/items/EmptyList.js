import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { Chip } from '../common/controls/Chip.js';
import { EmptyState } from '../common/EmptyState.js';
import { ScrollFade } from '../common/layout/ScrollFade.js';

const ILLUSTRATIONS = {
  shopping: ['🛒', '🥑', '🥖'],
  travel: ['🧳', '🕶️', '🎫'],
  event: ['🎉', '🎈', '🎁'],
  tasks: ['✅', '📞', '🧺'],
};

const STARTER_ITEMS = {
  shopping: { milk: '🥛', bread: '🍞', eggs: '🥚', bananas: '🍌', coffee: '☕' },
  travel: { passport: '🛂', phoneCharger: '🔌', toothbrush: '🪥', sunscreen: '🧴', socks: '🧦' },
  event: { balloons: '🎈', cake: '🎂', drinks: '🥤', snacks: '🍿', ice: '🧊' },
  tasks: { laundry: '🧺', bills: '🧾', dentist: '📞', plants: '🌱' },
};

export function EmptyList({ list, header, onAdd }) {
  const { t } = useTranslation('items');
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {header}
        <EmptyState
          emojis={ILLUSTRATIONS[list.type]}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <View style={styles.chips}>
            {Object.entries(STARTER_ITEMS[list.type]).map(([key, emoji]) => {
              const name = t(`starters.${key}`);
              return <Chip key={key} emoji={emoji} label={name} onPress={() => onAdd({ name })} />;
            })}
          </View>
        </EmptyState>
      </ScrollView>
      <ScrollFade edge="top" />
      <ScrollFade edge="bottom" />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SIZES.topFade,
    paddingBottom: SPACING.lg,
  },
  chips: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
