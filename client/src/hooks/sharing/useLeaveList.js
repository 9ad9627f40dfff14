import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useAccount } from '../account/useAccount.js';
import { useRequestErrorHandler } from '../account/useRequestErrorHandler.js';
import { useSession } from '../account/useSession.js';
import { useSharingError } from './useSharingError.js';

/** Returns `leaveList(list)`, which navigates to Home on success. */
export function useLeaveList() {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { sharing } = useSession();
  const { requireAccount } = useAccount();
  const handleRequestError = useRequestErrorHandler();
  const describeError = useSharingError();

  const mutation = useMutation({
    mutationFn: (list) => sharing.leaveList(list.id),
    onMutate: ({ name }) => showToast({ message: t('leave.pending', { name }), icon: 'sync' }),
    onSuccess(result, { name }) {
      if (navigation.isFocused()) {
        navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true });
      }
      showToast({ message: t('leave.done', { name }) });
    },
    onError(error, list) {
      showErrorToast(describeError(error).message);
      handleRequestError(error, () => mutation.mutate(list));
    },
  });

  return (list) => requireAccount(() => mutation.mutate(list));
}
