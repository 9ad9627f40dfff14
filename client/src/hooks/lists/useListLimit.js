import { useTranslation } from 'react-i18next';
import { ListLimitError } from '../../database/core/errors.js';
import { canCreateList } from '../../database/lists/lists.js';
import { showErrorToast } from '../../store/useToastStore.js';
import { describeWriteError, useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useProAccess } from '../account/useProAccess.js';
import { useSession } from '../account/useSession.js';

/** `requireListCapacity(action)` runs `action` now, or after the paywall when at the free limit. */
export function useListLimit() {
  const session = useSession();
  const { requirePro } = useProAccess();
  const { mutate } = useDatabaseMutation(
    (database) => canCreateList(database, { isPro: session.getState().isPro }),
    {
      onSuccess: (canCreate, action) => (canCreate ? action() : requirePro('lists', action)),
    },
  );
  return { requireListCapacity: mutate };
}

/**
 * A mutation for `createList(database, variables, { isPro })`. At the free limit it opens the
 * paywall, and runs again after a purchase.
 */
export function useListCreation(createList, { onSuccess }) {
  const { t } = useTranslation();
  const session = useSession();
  const { requirePro } = useProAccess();
  const mutation = useExclusiveMutation(
    (database, variables) => createList(database, variables, { isPro: session.getState().isPro }),
    {
      onSuccess,
      onError(error, variables) {
        if (error instanceof ListLimitError) {
          requirePro('lists', () => mutation.mutate(variables));
        } else {
          showErrorToast(describeWriteError(error, t));
        }
      },
    },
  );
  return mutation;
}
