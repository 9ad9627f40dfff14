import { formatItemName, formatMoneyInput, getDecimalSeparator } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useLastPrice } from '../../hooks/calculator/useLastPrice.js';
import { useScreenReaderFocus } from '../../hooks/common/sheets/useSheetFocus.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { usePriceDescription } from '../../hooks/items/usePriceDescription.js';
import { EmojiTile } from '../common/Emoji.js';
import { LiveText } from '../common/LiveText.js';
import { Text } from '../common/Text.js';
import { PriceBasis } from './PriceBasis.js';

/** The item, with the typed price. By weight and in a deal, the figure is the line's total. */
export function PricePadHeader({ list, item, pad, lineTotalMinor }) {
  const { t } = useTranslation('items');
  const locale = useLocale();
  const getEmoji = useItemEmoji();
  const describePrice = usePriceDescription(list.currency);
  const lastPrice = useLastPrice(list, item);
  const titleRef = useScreenReaderFocus();
  const isTextLarge = useIsTextLarge();
  const isPlainPrice = pad.mode === 'price';
  const figure = isPlainPrice
    ? (pad.texts.price || '0').replace('.', getDecimalSeparator(locale))
    : formatMoneyInput(lineTotalMinor ?? 0, { currency: list.currency, locale });
  const isEntered = isPlainPrice ? Boolean(pad.typedTexts.price) : lineTotalMinor !== null;

  return (
    <View style={styles.header}>
      {!isTextLarge && <EmojiTile emoji={getEmoji(item)} size={48} />}
      <View style={styles.details}>
        <View ref={titleRef} accessible>
          <Text role="heading" variant="title" numberOfLines={2}>
            {formatItemName(item.name)}
          </Text>
        </View>
        {isPlainPrice && (
          <PriceBasis
            line={{ ...item, quantity: pad.quantity, priceBasis: pad.priceBasis }}
            onSwitch={pad.switchBasis}
          />
        )}
        {lastPrice && (
          <Text variant="caption" color="textSecondary">
            {t('calculator:pad.lastPaid', { price: describePrice(lastPrice) })}
          </Text>
        )}
      </View>
      <LiveText
        variant="display"
        color={isEntered ? 'text' : 'textSecondary'}
        isNumeric
        style={styles.figure}
      >
        {figure}
      </LiveText>
      {item.mismatchedPrice && (
        <Text variant="label" color="warning" style={styles.warning}>
          {t('row.checkPrice', { price: describePrice({ ...item, ...item.mismatchedPrice }) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  details: { flexGrow: 1, flexBasis: 100 },
  warning: { width: '100%', marginTop: SPACING.sm },
  figure: { marginLeft: 'auto' },
});
