import { isCountable, LIMITS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Chip } from '../common/controls/Chip.js';
import { IconButton } from '../common/controls/IconButton.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { LiveText } from '../common/LiveText.js';

const DEAL_MODES = ['multiBuy', 'freeItems'];

/** The quantity, and the choice between a plain price, a weight and a deal. */
export function PricePadModes({ item, pad }) {
  const { t } = useTranslation('calculator');
  const isWeight = pad.mode === 'weight';
  const isDeal = DEAL_MODES.includes(pad.mode);
  return (
    <>
      <View style={styles.modes}>
        {isCountable(item) && !isWeight && (
          <QuantityStepper quantity={pad.quantity} onChange={pad.setQuantity} />
        )}
        {isWeight && (
          <Chip
            icon="swap-horizontal"
            label={pad.weightUnit}
            aria-label={t('pad.switchUnit', { unit: pad.weightUnit })}
            background="surfaceVariant"
            onPress={pad.switchWeightUnit}
          />
        )}
        <ModeChip
          label={t('pad.byWeight')}
          isSelected={isWeight}
          onPress={() => pad.selectMode(isWeight ? 'price' : 'weight')}
        />
        {isCountable(item) && (
          <ModeChip
            label={t('pad.deal')}
            isSelected={isDeal}
            onPress={() => pad.selectMode(isDeal ? 'price' : 'multiBuy')}
          />
        )}
      </View>
      {isDeal && (
        <SegmentedControl
          label={t('pad.dealKind')}
          options={DEAL_MODES.map((value) => ({ value, label: t(`pad.deals.${value}`) }))}
          value={pad.mode}
          onChange={pad.selectMode}
        />
      )}
    </>
  );
}

function ModeChip({ isSelected, ...props }) {
  return (
    <Chip
      role="switch"
      aria-checked={isSelected}
      color={isSelected ? 'onPrimary' : 'text'}
      background={isSelected ? 'primary' : 'surfaceVariant'}
      {...props}
    />
  );
}

function QuantityStepper({ quantity, onChange }) {
  const { t } = useTranslation('items');
  const colors = useColors();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="remove"
        label={t('editor.decrease')}
        iconSize={18}
        background={null}
        onPress={() => onChange(Math.max(1, quantity - 1))}
      />
      <LiveText variant="button" isNumeric>
        {quantity}
      </LiveText>
      <IconButton
        icon="add"
        label={t('editor.increase')}
        iconSize={18}
        background={null}
        onPress={() => onChange(Math.min(LIMITS.maxQuantity, quantity + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.full },
});
