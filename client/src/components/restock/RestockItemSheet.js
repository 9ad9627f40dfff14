import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIntervalDescription } from '../../hooks/restock/useRestock.js';
import { Button } from '../common/controls/Button.js';
import { EmojiTile } from '../common/Emoji.js';
import { Row } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { describePurchase } from './describePurchase.js';

/** Adds or dismisses one suggestion. It closes itself first. */
export function RestockItemSheet({
  suggestion,
  emoji,
  addLabel,
  isOpen,
  onClose,
  onAdd,
  onDismiss,
}) {
  const { t } = useTranslation('restock');
  const describeInterval = useIntervalDescription();
  const details = describePurchase(suggestion, useFormatters(suggestion.currency));

  function selectAction(action) {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={suggestion.name}>
      <SheetTitle
        leading={<EmojiTile emoji={emoji} />}
        title={formatItemName(suggestion.name)}
        subtitle={describeInterval(suggestion)}
        onClose={onClose}
      />
      {details !== null && <Row icon="receipt-outline" title={t('lastPurchase', { details })} />}
      <Button label={addLabel} onPress={() => selectAction(onAdd)} />
      <Button
        variant="tonal"
        icon="eye-off-outline"
        label={t('dismiss')}
        onPress={() => selectAction(onDismiss)}
      />
    </Sheet>
  );
}
