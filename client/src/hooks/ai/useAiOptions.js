import { useNavigation, useRoute } from '@react-navigation/native';
import { getListTraits } from '@tallybag/common';
import { lightFormat } from 'date-fns/lightFormat';
import { getList } from '../../database/lists/lists.js';
import { useDefaultCurrency } from '../lists/useDefaultCurrency.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

function readTarget({ params }) {
  return { listId: params?.listId, listType: params?.listType ?? 'shopping' };
}

/** The target of an AI entry screen: the list `listId`, or without one a new list of `listType`. */
export function useAiTarget() {
  const navigation = useNavigation();
  const route = useRoute();
  return { ...readTarget(route), changeListType: (listType) => navigation.setParams({ listType }) };
}

/**
 * Returns `readAiOptions()`, which resolves to the `{ listType, locale, currency }` of a request,
 * and the local time as `now` if the list has due dates.
 * It reads the target when called, so the function of an earlier render stays valid.
 */
export function useAiOptions() {
  const { database } = useServices();
  const navigation = useNavigation();
  const route = useRoute();
  const locale = useLocale();
  const defaultCurrency = useDefaultCurrency();

  return async function readAiOptions() {
    const currentRoute = navigation.getState().routes.find(({ key }) => key === route.key);
    const { listId, listType } = readTarget(currentRoute ?? route);
    const list = listId ? await getList(database, listId) : null;
    const targetType = list?.type ?? listType;
    return {
      listType: targetType,
      locale,
      currency: list?.currency ?? defaultCurrency,
      now: getListTraits(targetType).hasDueDates
        ? lightFormat(Date.now(), "yyyy-MM-dd'T'HH:mm")
        : undefined,
    };
  };
}
