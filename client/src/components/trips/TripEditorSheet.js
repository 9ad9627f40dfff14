import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedValues } from '../../hooks/common/forms/fieldSchemas.js';
import { useUpdateTrip } from '../../hooks/trips/useTrip.js';
import { useTripForm } from '../../hooks/trips/useTripForm.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { TotalField } from './TotalField.js';

export function TripEditorSheet({ trip, isOpen, onClose }) {
  const { t } = useTranslation('trips');
  return (
    <FormSheet isOpen={isOpen} onClose={onClose} title={t('edit')}>
      <TripForm trip={trip} onSaved={onClose} />
    </FormSheet>
  );
}

function TripForm({ trip, onSaved }) {
  const { t } = useTranslation('trips');
  const updateMutation = useUpdateTrip(trip.id);
  const [initialValues] = useState({
    totalMinor: trip.hasTotal ? trip.totalMinor : null,
    storeName: trip.storeName,
  });
  const form = useTripForm({
    currency: trip.currency,
    initialValues,
    onSubmit: (details) =>
      updateMutation.mutate(pickChangedValues(details, initialValues), { onSuccess: onSaved }),
  });

  return (
    <>
      <TotalField form={form} lines={trip.purchases} currency={trip.currency} />
      <FormField
        control={form.control}
        name="storeName"
        label={t('store.name')}
        autoCapitalize="words"
      />
      <Button label={t('common:save')} isLoading={updateMutation.isPending} onPress={form.submit} />
    </>
  );
}
