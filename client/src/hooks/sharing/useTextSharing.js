import { formatListAsText } from '@tallybag/common';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useCategories } from '../categories/useCategories.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

async function copyToClipboard(text) {
  if (!(await setStringAsync(text))) {
    throw new Error('the clipboard write was refused');
  }
  return 'copied';
}

/** `shareText` and `shareList` open the system share sheet, or copy where there is none. */
export function useTextSharing() {
  const { t } = useTranslation('sharing');
  const { files } = useServices();
  const { getCategory } = useCategories();
  const locale = useLocale();
  const feedback = {
    onSuccess: (outcome) => outcome === 'copied' && showToast({ message: t('copied') }),
    onError: () => showErrorToast(t('shareFailed')),
  };
  const share = useMutation({ mutationFn: (text) => files.shareText(text), ...feedback });
  const copy = useMutation({ mutationFn: copyToClipboard, ...feedback });

  function shareList(list, items) {
    const getCategoryLabel = (categoryId, item) => getCategory(item).label;
    share.mutate(formatListAsText({ list, items, getCategoryLabel, locale }));
  }

  return { shareText: share.mutate, copyText: copy.mutate, shareList };
}
