import { useTranslation } from 'react-i18next';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useSetting } from '../../hooks/common/useSetting.js';
import { Card } from '../common/layout/Card.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { Text } from '../common/Text.js';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceCard() {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useSetting('appearance');
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <Text>{t('appearance.title')}</Text>
      <SegmentedControl
        label={t('appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
        isStacked={isTextLarge}
      />
    </Card>
  );
}
