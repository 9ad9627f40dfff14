import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { packAgain } from '../../database/templates/packAgain.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useLocale } from '../common/useLocale.js';
import { useUndoToast } from '../common/useUndoToast.js';
import { createNightCountTextSchema } from './travelSchemas.js';

export const PACKING_PURPOSES = ['wayHome', 'nextTrip'];

/** The choices of Pack again. `control` holds the text field `nightCount`, if it `asksNights`. */
export function usePackAgainForm(list, items, { onSaved }) {
  const { t } = useTranslation('templates');
  const locale = useLocale();
  const showUndoToast = useUndoToast();
  const unpackedCount = items.filter((item) => !item.checked).length;
  const hasPackedItems = unpackedCount < items.length;
  const [purpose, setPurpose] = useState(hasPackedItems ? 'wayHome' : 'nextTrip');
  const [removesUnpacked, setRemovesUnpacked] = useState(false);
  const asksNights = purpose === 'nextTrip' && list.nightCount !== null;
  const asksRemoval = purpose === 'wayHome' && hasPackedItems && unpackedCount > 0;

  const shape = asksNights ? { nightCount: createNightCountTextSchema({ t, locale }) } : {};
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object(shape)),
    defaultValues: { nightCount: String(list.nightCount ?? '') },
  });
  const mutation = useExclusiveMutation(
    (database, options) => packAgain(database, list.id, options),
    {
      onSuccess({ undoToken }) {
        onSaved();
        showUndoToast(t(`packAgain.${purpose}.done`), undoToken);
      },
    },
  );

  return {
    control,
    purpose,
    setPurpose,
    asksNights,
    asksRemoval,
    unpackedCount,
    removesUnpacked,
    setRemovesUnpacked,
    isSaving: mutation.isPending || mutation.isSuccess,
    submit: handleSubmit(({ nightCount }) =>
      mutation.mutate({ nightCount, removesUnpacked: asksRemoval && removesUnpacked }),
    ),
  };
}
