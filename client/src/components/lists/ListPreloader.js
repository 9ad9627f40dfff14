import { useIsFocused } from '@react-navigation/native';
import { showsMoney } from '@tallybag/common';
import { useState } from 'react';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useItems } from '../../hooks/items/useItems.js';
import { useListPrefetch } from '../../hooks/lists/useListPrefetch.js';
import { Prerender } from '../common/Prerender.js';
import { GroupHeading } from '../items/GroupHeading.js';
import { ItemRow } from '../items/ItemRow.js';
import { SwipeableRow } from '../items/SwipeableRow.js';
import { ListPane } from './ListPane.js';

// After the prefetch of the first list.
const PRERENDER_DELAY_MS = 800;
const SAMPLE_ROW_COUNT = 8;

/** Shows nothing. While Home is idle, it does the work that would delay opening one of `lists`. */
export function ListPreloader({ lists }) {
  const isFocused = useIsFocused();
  const [isPrerendered, setIsPrerendered] = useState(false);
  useListPrefetch(lists, { isEnabled: isFocused });

  if (isPrerendered) {
    // The first gesture initializes its library in an effect. This row is empty, so it has no size.
    return <SwipeableRow itemId="sample">{() => null}</SwipeableRow>;
  }
  return (
    <Prerender
      delayMs={PRERENDER_DELAY_MS}
      isEnabled={isFocused}
      onFinish={() => setIsPrerendered(true)}
    >
      <ListPane listId={lists[0].id} />
      <SampleRows list={lists[0]} />
    </Prerender>
  );
}

/** FlashList renders rows only after it has been measured, which never happens in a prerender. */
function SampleRows({ list }) {
  const items = useItems(list.id) ?? [];
  const getEmoji = useItemEmoji(list.type);
  const hasPrices = showsMoney(list, items);
  return (
    <>
      <GroupHeading title={list.name} itemCount={items.length} isExpanded />
      {items.slice(0, SAMPLE_ROW_COUNT).map((item) => (
        <ItemRow
          key={item.rowKey}
          item={item}
          emoji={getEmoji(item)}
          currency={list.currency}
          hasPrices={hasPrices}
        />
      ))}
    </>
  );
}
