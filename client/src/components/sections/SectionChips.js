import { useTranslation } from 'react-i18next';
import { FilterChips } from '../common/controls/FilterChips.js';

/** All, and each section with its number of open items. `filter` is from `useSectionFilter`. */
export function SectionChips({ filter }) {
  const { t } = useTranslation('sections');
  if (filter.sections.length === 0) {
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
      options={[{ value: null, label: t('all') }, ...options]}
      value={filter.selectedSection?.key ?? null}
      onChange={filter.selectSection}
    />
  );
}
