import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../common/controls/Chip.js';
import { RowGroup } from '../common/controls/Row.js';

const COLLAPSED_ROW_COUNT = 4;

/** A card with the first few of `values`, and a button for the rest. `label` names the group. */
export function ExpandableGroup({ label, values, renderValue }) {
  const { t } = useTranslation('spending');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleValues = isExpanded ? values : values.slice(0, COLLAPSED_ROW_COUNT);
  const toggleLabel = isExpanded ? t('showFewer') : t('showAll', { count: values.length });

  return (
    <RowGroup role="group" aria-label={label}>
      {visibleValues.map(renderValue)}
      {values.length > COLLAPSED_ROW_COUNT && (
        <Chip
          label={toggleLabel}
          aria-label={`${toggleLabel}, ${label}`}
          aria-expanded={isExpanded}
          color="primary"
          background={null}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center' },
});
