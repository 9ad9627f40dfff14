import { useTranslation } from 'react-i18next';
import { FilterChips } from '../common/controls/FilterChips.js';

/**
 * All, and each section with its number of open items. `filter` is from `useSectionFilter`.
 * `leadingChip` shares the row, and shows without sections too.
 */
export function SectionChips({ filter, leadingChip }) {
  const { t } = useTranslation('sections');
  const hasSections = filter.sections.length > 0;
  if (!hasSections && !leadingChip) {
    return null;
  }
  const options = filter.sections.map(({ key, name, items }) => ({
    value: key,
    label: name ?? t('none'),
    count: items.filter((item) => !item.checked).length,
  }));
  return (
    <FilterChips
      label={t('title')}
      options={hasSections ? [{ value: null, label: t('all') }, ...options] : []}
      value={filter.selectedSection?.key ?? null}
      leadingChip={leadingChip}
      onChange={filter.selectSection}
    />
  );
}
