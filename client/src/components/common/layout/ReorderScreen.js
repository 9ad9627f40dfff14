import { EmptyState } from '../EmptyState.js';
import { Screen } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

const MIN_ROW_COUNT = 2;

/** Shows `children`, an order editor, if `rows` has enough to order. `rows` is absent while loading. */
export function ReorderScreen({ title, emptyTitle, emptyMessage, rows, children }) {
  const header = <ScreenHeader title={title} />;

  if (rows && rows.length < MIN_ROW_COUNT) {
    return (
      <Screen header={header}>
        <EmptyState emojis={['📚']} title={emptyTitle} message={emptyMessage} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {rows && children}
    </Screen>
  );
}
