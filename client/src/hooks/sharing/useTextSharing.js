import { formatListAsText } from '@tallybag/common';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { addAssigneeMention } from '../../database/tasks/assignees.js';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useCategories } from '../categories/useCategories.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

/** `shareText` and `shareList` open the system share sheet, or copy where there is none. */
export function useTextSharing() {
  const { t } = useTranslation('sharing');
  const { clipboard, shareSheet } = useServices();
  const { getCategory } = useCategories();
  const locale = useLocale();
  const showCopiedToast = () => showToast({ message: t('copied') });
  const onError = () => showErrorToast(t('shareFailed'));
  const share = useMutation({
    mutationFn: (text) => shareSheet.shareText(text),
    onSuccess: (outcome) => outcome === 'copied' && showCopiedToast(),
    onError,
  });
  const copy = useMutation({
    mutationFn: (text) => clipboard.writeText(text),
    onSuccess: showCopiedToast,
    onError,
  });

  function shareList(list, rows, members) {
    const items = rows.map((row) => addAssigneeMention(row, members));
    share.mutate(formatListAsText({ list, items, getCategory, locale }));
  }

  return { shareText: share.mutate, copyText: copy.mutate, shareList };
}
