import { useTranslation } from 'react-i18next';
import { Icon } from '../common/Icon.js';
import { Notice } from '../common/Notice.js';
import { OptionRow } from '../common/controls/OptionRow.js';

/** An option for the device's data. Unlike `OptionRow`, it has an icon when unselected too. */
export function DataOption({ isSelected, ...props }) {
  const radioIcon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
  return <OptionRow isSelected={isSelected} trailing={radioIcon} {...props} />;
}

/** Names what removing the device's data would lose; renders nothing when all of it is synced. */
export function LocalOnlyNotice({ summary }) {
  const { t } = useTranslation('account');
  const sentences = [];
  if (summary.listNames.length > 0) {
    const names = summary.listNames.map((name) => `“${name}”`).join(', ');
    sentences.push(t('localOnly.lists', { names }));
  }
  if (summary.changeCount > 0) {
    sentences.push(t('localOnly.changes', { count: summary.changeCount }));
  }
  if (summary.purchaseCount > 0) {
    sentences.push(t('localOnly.purchases', { count: summary.purchaseCount }));
  }
  if (sentences.length === 0) {
    return null;
  }
  return (
    <Notice
      role="alert"
      tone="error"
      icon="warning-outline"
      title={t('localOnly.title')}
      message={sentences.join(' ')}
    />
  );
}
