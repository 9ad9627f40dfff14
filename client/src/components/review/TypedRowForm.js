import { useTranslation } from 'react-i18next';
import { useTypedRowForm } from '../../hooks/review/useTypedRowForm.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';

/** Adds by hand what the input left out. For use inside a sheet. */
export function TypedRowForm({ list, onSave }) {
  const { t } = useTranslation('ai');
  const { control, submit } = useTypedRowForm({ list, onSave });

  return (
    <>
      <FormField
        control={control}
        name="entries"
        label={t('review.addRowLabel')}
        // On iOS a correction can arrive after `onSubmitEditing`.
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t('review.addRowSubmit')} onPress={submit} />
    </>
  );
}
