import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Badge } from '../common/Badge.js';
import { Row } from '../common/controls/Row.js';

const INCREASE_BADGE = { icon: 'arrow-up', color: 'warning', background: 'warningContainer' };
const DECREASE_BADGE = { icon: 'arrow-down', color: 'primary', background: 'primaryContainer' };

function getDescriptionKey({ priceBasis, unit }) {
  if (priceBasis === 'total') {
    return 'priceChangeForAmount';
  }
  return unit ? 'priceChangePerUnit' : 'priceChange';
}

function formatPercent(percent, t) {
  const size = Math.abs(percent);
  return size < 1 ? t('underOnePercent') : t('percent', { percent: Math.round(size) });
}

export function PriceChangeBadge({ percent }) {
  const { t } = useTranslation('spending');
  const badgeProps = percent > 0 ? INCREASE_BADGE : DECREASE_BADGE;
  return <Badge label={formatPercent(percent, t)} {...badgeProps} />;
}

export function PriceChangeRow({ change: { purchase, previousPriceMinor, percent } }) {
  const { t } = useTranslation('spending');
  const { formatAmount, formatMoney } = useFormatters(purchase.currency);
  const isIncrease = percent > 0;
  const description = t(getDescriptionKey(purchase), {
    previousPrice: formatMoney(previousPriceMinor),
    price: formatMoney(purchase.unitPriceMinor),
    unit: purchase.unit,
    amount: formatAmount(purchase),
  });
  const direction = t(isIncrease ? 'priceUp' : 'priceDown', {
    percent: formatPercent(percent, t),
  });

  return (
    <Row
      accessible
      role="group"
      aria-label={`${purchase.name}, ${description}, ${direction}`}
      title={formatItemName(purchase.name)}
      subtitle={description}
      trailing={<PriceChangeBadge percent={percent} />}
    />
  );
}
