import { useTranslation } from 'react-i18next';
import { useSectionForm } from '../../hooks/sections/useSectionForm.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';

/** Asks for the new name of the section `name`, or with null for one to add to `names`. */
export function SectionForm({ name, names, onSave }) {
  const { t } = useTranslation('sections');
  const { control, submit } = useSectionForm({ name, names, onSave });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('placeholder')}
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} onPress={submit} />
    </>
  );
}
