import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { parseInvitationCode } from '@tallybag/common';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getList } from '../../database/lists/lists.js';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useAccount } from '../account/useAccount.js';
import { useRequestErrorHandler } from '../account/useRequestErrorHandler.js';
import { useSession } from '../account/useSession.js';
import { useOpenList } from '../lists/useOpenList.js';
import { useServices } from '../common/useServices.js';
import { useSharingError } from './useSharingError.js';

function createJoinSchema(t) {
  return z.object({ code: z.preprocess(parseInvitationCode, z.string(t('join.invalidCode'))) });
}

/** The form that accepts an invitation, after a sign-in if one is needed. */
export function useJoinForm(initialCode) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { clipboard, database } = useServices();
  const session = useSession();
  const { requireAccount } = useAccount();
  const handleRequestError = useRequestErrorHandler();
  const openList = useOpenList();
  const describeError = useSharingError();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createJoinSchema(t)),
    defaultValues: { code: initialCode },
  });
  const join = useMutation({
    async mutationFn(code) {
      // A link opens this screen at launch, possibly before the sync engine has the session.
      // The refresh resolves after the session has been passed to it.
      await session.refreshEntitlement();
      const { listId } = await session.sharing.joinList(code);
      return getList(database, listId);
    },
  });

  /** `list` is null when the invitation was accepted but the pull after it failed. */
  function showJoinedList(list) {
    if (list) {
      openList(list.id);
      showToast({ message: t('join.done', { name: list.name }) });
    } else {
      navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true });
      showToast({ message: t('join.doneLater') });
    }
  }

  function joinList(code) {
    // Callbacks passed to `mutate` do not run once the user has closed the screen.
    join.mutate(code, {
      onSuccess: showJoinedList,
      onError: (error) => handleRequestError(error, () => joinList(code)),
    });
  }

  function clearFailure() {
    if (join.isError) {
      join.reset();
    }
  }

  async function pasteCode() {
    const text = await clipboard.readText();
    if (!text) {
      showErrorToast(t('join.pasteFailed'));
      return;
    }
    clearFailure();
    setValue('code', parseInvitationCode(text) ?? text, { shouldValidate: true });
  }

  return {
    control,
    failure: join.error && describeError(join.error),
    isJoining: join.isPending || join.isSuccess,
    clearFailure,
    pasteCode,
    submit: handleSubmit(({ code }) => requireAccount(() => joinList(code))),
  };
}
