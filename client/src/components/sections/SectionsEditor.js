import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useSections } from '../../hooks/sections/useSections.js';
import { Button } from '../common/controls/Button.js';
import { IconButton } from '../common/controls/IconButton.js';
import { ReorderableRows } from '../common/controls/ReorderableRows.js';
import { EmptyState } from '../common/EmptyState.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { Text } from '../common/Text.js';
import { SectionForm } from './SectionForm.js';

/** Adds, renames, removes and reorders the sections of `list`. */
export function SectionsEditor({ list, items }) {
  const { t } = useTranslation('sections');
  const { sections, names, saveSection, removeSection, moveSection } = useSections(list, items);
  const formSheet = useSheet();
  const editedName = formSheet.value ?? null;

  const rows = sections.map((section) => ({
    id: section.key,
    title: section.name,
    subtitle: t('itemCount', { count: section.items.length }),
    onEdit: () => formSheet.open(section.name),
  }));
  const hint = (
    <Text variant="paragraph" color="textSecondary">
      {t('hint', { name: list.name })}
    </Text>
  );
  const removeButton = editedName !== null && (
    <IconButton
      icon="trash-outline"
      label={t('remove')}
      color="error"
      background={null}
      onPress={() => removeSection(editedName, { onSuccess: formSheet.close })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button icon="add" label={t('add')} onPress={() => formSheet.open(null)} />}
      isScrollable={rows.length === 0}
    >
      {rows.length === 0 ? (
        <EmptyState emojis={['🧳']} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <ReorderableRows label={t('title')} header={hint} rows={rows} onMove={moveSection} />
      )}
      <FormSheet
        isOpen={formSheet.isOpen}
        onClose={formSheet.close}
        title={t(editedName === null ? 'add' : 'edit')}
        renderActions={() => removeButton}
      >
        <SectionForm
          key={editedName}
          name={editedName}
          names={names}
          onSave={(name) => saveSection(editedName, name, { onSuccess: formSheet.close })}
        />
      </FormSheet>
    </Screen>
  );
}
