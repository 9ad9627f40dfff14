import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, FlatList, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useListLimit } from '../../../hooks/lists/useListLimit.js';
import { useOpenList } from '../../../hooks/lists/useOpenList.js';
import { useProAccess } from '../../../hooks/account/useProAccess.js';
import { useSheet } from '../../../hooks/common/sheets/useSheet.js';
import { Chip } from '../../common/controls/Chip.js';
import { Pane } from '../../common/layout/Screen.js';
import { TabHeader } from '../../common/layout/ScreenHeader.js';
import { createDeferredComponent } from '../../common/createDeferredComponent.js';
import { SyncIndicator } from '../../sync/SyncIndicator.js';
import { FreeLimitBanner } from './FreeLimitBanner.js';
import { Greeting } from './Greeting.js';
import { HomeEmptyState } from './HomeEmptyState.js';
import { ListCard } from './ListCard.js';

const HomeNotices = createDeferredComponent('HomeNotices');
const RemoveListSheet = createDeferredComponent('RemoveListSheet');
const TYPICAL_CARD_HEIGHT = 125;
const HEADER_AND_TAB_BAR_HEIGHT = 160;
const RENDERED_SCREEN_COUNT = 3;

/**
 * The lists as cards. `selectedListId` is set when that list is shown in a second pane.
 * Memoized, so that leaving Home does not render it.
 */
export const HomePane = memo(function HomePane({ lists, selectedListId }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { isPro } = useProAccess();
  const { requireListCapacity } = useListLimit();
  const openList = useOpenList();
  const removeSheet = useSheet();
  const ownedListCount = lists.filter((list) => list.role === 'owner').length;
  const createList = () => requireListCapacity(() => navigation.navigate('ListEditor'));

  // A second pane shows the notice under its list's name.
  const caption = selectedListId ? <Greeting /> : <SyncIndicator fallback={<Greeting />} />;
  const header = (
    <TabHeader title={t('home.title')} caption={caption}>
      <Chip icon="add" label={t('home.newList')} color="primary" onPress={createList} />
    </TabHeader>
  );

  const emptyState = (
    <>
      <HomeNotices />
      <HomeEmptyState onCreateList={createList} />
    </>
  );

  const visibleHeight = Dimensions.get('window').height - HEADER_AND_TAB_BAR_HEIGHT;
  // Not FlashList, whose code and measuring passes would delay the launch.
  const cards = (
    <FlatList
      data={lists}
      initialNumToRender={Math.ceil(visibleHeight / TYPICAL_CARD_HEIGHT)}
      windowSize={RENDERED_SCREEN_COUNT}
      extraData={selectedListId}
      keyExtractor={(list) => list.id}
      contentContainerStyle={styles.cards}
      ListHeaderComponent={HomeNotices}
      renderItem={({ item: list }) => (
        <View style={styles.card}>
          <ListCard
            list={list}
            isSelected={list.id === selectedListId}
            onOpen={openList}
            onRemove={removeSheet.open}
          />
        </View>
      )}
      ListFooterComponent={
        <>
          {!isPro && <FreeLimitBanner listCount={ownedListCount} />}
          {lists.length > 1 && (
            <Chip
              icon="swap-vertical"
              label={t('home.reorder')}
              color="textSecondary"
              background={null}
              onPress={() => navigation.navigate('ReorderLists')}
              style={styles.reorder}
            />
          )}
        </>
      }
    />
  );

  return (
    <>
      <Pane header={header} isScrollable={lists.length === 0} hasToast={!selectedListId}>
        {lists.length === 0 ? emptyState : cards}
      </Pane>
      {removeSheet.value && (
        <RemoveListSheet
          list={removeSheet.value}
          isOpen={removeSheet.isOpen}
          onClose={removeSheet.close}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  cards: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SIZES.topFade,
    paddingBottom: SPACING.xxxl + SPACING.xl,
  },
  card: { paddingBottom: SPACING.md },
  reorder: { alignSelf: 'center', marginTop: SPACING.xs },
});
