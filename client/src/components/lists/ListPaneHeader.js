import { getListTraits } from '@tallybag/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/controls/IconButton.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { ListSubtitle } from './ListSubtitle.js';

/** A list's name and buttons. `dismissal` and `onDismiss` are `ScreenHeader`'s. */
export const ListPaneHeader = memo(function ListPaneHeader({
  list,
  dismissal,
  onDismiss,
  onReactivate,
  onOpenActions,
}) {
  const { t } = useTranslation('lists');
  return (
    <ScreenHeader
      title={list.name}
      subtitle={<ListSubtitle list={list} />}
      dismissal={dismissal}
      onDismiss={onDismiss}
    >
      {getListTraits(list.type).sharesHistory && (
        <IconButton
          icon="bulb-outline"
          label={t('detail.reactivateLabel')}
          onPress={onReactivate}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.quickActions')}
        onPress={() => onOpenActions()}
      />
    </ScreenHeader>
  );
});
