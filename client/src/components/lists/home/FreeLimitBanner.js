import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@tallybag/common/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../common/Notice.js';

export function FreeLimitBanner({ listCount }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const values = { listCount, limit: LIMITS.freeListCount };
  const isOverLimit = listCount > LIMITS.freeListCount;
  const paywallParams = listCount >= LIMITS.freeListCount ? { reason: 'lists' } : {};
  return (
    <Notice
      emoji="✨"
      title={t(isOverLimit ? 'freeLimit.overTitle' : 'freeLimit.used', values)}
      message={t(isOverLimit ? 'freeLimit.overMessage' : 'freeLimit.noLimit', values)}
      action={{
        label: t('freeLimit.seePro'),
        onPress: () => navigation.navigate('Paywall', paywallParams),
      }}
    />
  );
}
