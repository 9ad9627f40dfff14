import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from './ChoiceChips.js';

/** `members` are those of a shared list. `form` is from `useItemForm`. */
export function AssigneeField({ form, members }) {
  const { t } = useTranslation('tasks');
  const assigneeId = useWatch({ control: form.control, name: 'assigneeId' });
  const memberOptions = members.map(({ accountId, displayName, isSelf }) => ({
    value: accountId,
    label: isSelf ? t('editor.self') : displayName,
  }));
  const isMemberAssigned = members.some(({ accountId }) => accountId === assigneeId);

  return (
    <ChoiceChips
      label={t('editor.assignee')}
      options={[{ value: null, label: t('editor.anyone') }, ...memberOptions]}
      value={isMemberAssigned ? assigneeId : null}
      onChange={(value) => form.changeField('assigneeId', value)}
    />
  );
}
