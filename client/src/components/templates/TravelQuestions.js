import { useTranslation } from 'react-i18next';
import { FormField } from '../common/forms/FormField.js';
import { Card } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';
import { NightsField } from './NightsField.js';

/** Asks who is going and for how many nights. `control` is from `useTemplateForm`. */
export function TravelQuestions({ control }) {
  const { t } = useTranslation('templates');
  return (
    <Card>
      <FormField
        control={control}
        name="travelers"
        label={t('travelers.label')}
        placeholder={t('travelers.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <NightsField control={control} />
      <Text variant="caption" color="textSecondary">
        {t('travelers.hint')}
      </Text>
    </Card>
  );
}
