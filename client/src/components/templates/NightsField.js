import { nightCountSchema } from '@tallybag/common';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { parseNightCount } from '../../hooks/templates/travelSchemas.js';
import { IconButton } from '../common/controls/IconButton.js';
import { FormField } from '../common/forms/FormField.js';

/** The text field `nightCount` of a react-hook-form `control`, between a minus and a plus. */
export function NightsField({ control }) {
  const { t } = useTranslation('templates');
  const locale = useLocale();
  const { field } = useController({ control, name: 'nightCount' });

  function stepNightCount(step) {
    const nightCount = (parseNightCount(field.value, { locale }) ?? 0) + step;
    if (nightCountSchema.safeParse(nightCount).success) {
      field.onChange(String(nightCount));
    }
  }

  return (
    <FormField
      control={control}
      name="nightCount"
      label={t('nights.label')}
      inputMode="numeric"
      selectTextOnFocus
      isCentered
      leading={
        <IconButton
          icon="remove"
          label={t('nights.decrease')}
          color="primary"
          onPress={() => stepNightCount(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label={t('nights.increase')}
          color="primary"
          onPress={() => stepNightCount(1)}
        />
      }
      frameStyle={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.xs },
});
