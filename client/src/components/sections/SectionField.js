import { useTranslation } from 'react-i18next';
import { SuggestionField } from '../common/forms/SuggestionField.js';

/** The section of `form`, which is from `useItemForm`: typed, or one tap on one of `names`. */
export function SectionField({ form, names }) {
  const { t } = useTranslation('sections');
  return (
    <SuggestionField
      form={form}
      name="section"
      label={t('section')}
      placeholder={t('placeholder')}
      suggestionsLabel={t('title')}
      suggestions={names}
    />
  );
}
