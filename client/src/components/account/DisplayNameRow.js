import { useTranslation } from 'react-i18next';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useDisplayName, useDisplayNameForm } from '../../hooks/account/useDisplayName.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Button } from '../common/controls/Button.js';
import { Row, RowGroup } from '../common/controls/Row.js';
import { FormField } from '../common/forms/FormField.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { Text } from '../common/Text.js';

export function DisplayNameRow({ account }) {
  const { t } = useTranslation('account');
  const displayName = useDisplayName(account);
  const sheet = useSheet();
  return (
    <>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('displayName.title')}
          subtitle={addEmailBreaks(displayName)}
          hasChevron
          onPress={() => sheet.open()}
        />
      </RowGroup>
      <FormSheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('displayName.title')}>
        <DisplayNameForm account={account} displayName={displayName} onClose={sheet.close} />
      </FormSheet>
    </>
  );
}

function DisplayNameForm({ account, displayName, onClose }) {
  const { t } = useTranslation('account');
  const { control, isSaving, submit } = useDisplayNameForm({ account, displayName, onClose });

  return (
    <>
      <Text variant="paragraph" color="textSecondary">
        {t('displayName.hint')}
      </Text>
      <FormField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} isLoading={isSaving} onPress={submit} />
    </>
  );
}
