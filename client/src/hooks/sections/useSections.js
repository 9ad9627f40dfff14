import { groupBySection, isSameSection } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import {
  addSection,
  removeSection,
  renameSection,
  reorderSections,
} from '../../database/sections/sections.js';
import { moveId } from '../common/reorderIds.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useOrderMutation } from '../common/useOrderMutation.js';
import { useUndoToast } from '../common/useUndoToast.js';
import { getListQueryKey } from '../lists/useLists.js';

/** Returns the named `sections` of `list`, as `groupBySection` does, and the actions on them. */
export function useSections(list, items) {
  const { t } = useTranslation('sections');
  const showUndoToast = useUndoToast();
  const [order, saveOrder] = useOrderMutation({
    storedOrder: list.sectionOrder,
    queryKey: getListQueryKey(list.id),
    writeOrder: (database, names) => reorderSections(database, list.id, names),
  });
  const sections = groupBySection(items, order).filter(({ name }) => name !== null);
  const names = sections.map(({ name }) => name);

  const addMutation = useDatabaseMutation((database, name) => addSection(database, list.id, name));
  const renameMutation = useDatabaseMutation(
    (database, { name, newName }) => renameSection(database, list.id, name, newName),
    {
      onSuccess: ({ undoToken }, { newName, isJoining }) =>
        showUndoToast(t(isJoining ? 'joined' : 'renamed', { name: newName }), undoToken),
    },
  );
  const removeMutation = useDatabaseMutation(
    (database, name) => removeSection(database, list.id, name),
    { onSuccess: ({ undoToken }, name) => showUndoToast(t('removed', { name }), undoToken) },
  );

  /** Renames the section `name`, or adds one if `name` is null. */
  function saveSection(name, newName, options) {
    if (name === null) {
      addMutation.mutate(newName, options);
    } else {
      const joinedName = names.find((other) => other !== name && isSameSection(other, newName));
      const isJoining = joinedName !== undefined;
      renameMutation.mutate({ name, newName: joinedName ?? newName, isJoining }, options);
    }
  }

  return {
    sections,
    names,
    saveSection,
    removeSection: removeMutation.mutate,
    moveSection: (fromIndex, toIndex) => saveOrder(moveId(names, fromIndex, toIndex)),
  };
}
