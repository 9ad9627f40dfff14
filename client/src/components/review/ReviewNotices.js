import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { hasForeignPrice } from '../../hooks/review/reviewRows.js';
import { Notice } from '../common/Notice.js';

function describeTarget({ isTargetDeleted, rereading }, t) {
  if (isTargetDeleted) {
    return {
      tone: 'warning',
      icon: 'trash-outline',
      title: t('review.targetDeletedTitle'),
      message: t('review.targetDeletedMessage'),
    };
  }
  if (rereading.hasFailed) {
    return {
      tone: 'error',
      title: t('review.rereadFailedTitle'),
      message: t('review.rereadFailedMessage'),
      action: { label: t('common:retry'), onPress: rereading.retry },
    };
  }
  return null;
}

/** Tells what happened to the target list. */
export function TargetNotice(props) {
  const { t } = useTranslation('ai');
  const notice = describeTarget(props, t);
  useAnnouncement(props.rereading.isPending ? t('review.rereading') : notice?.title);
  return notice && <Notice role="alert" {...notice} />;
}

/** Tells what deserves a second look among `itemRows`, for a list in `currency`. */
export function RowNotices({ itemRows, currency }) {
  const { t } = useTranslation('ai');
  const uncertainCount = itemRows.filter(({ isUncertain }) => isUncertain).length;
  const foreignPriceCount = itemRows.filter((row) => hasForeignPrice(row, currency)).length;
  return (
    <>
      {itemRows.length === 0 && (
        <Notice
          tone="ai"
          icon="sparkles"
          title={t('review.onlySkippedTitle')}
          message={t('review.onlySkippedMessage')}
          style={styles.notice}
        />
      )}
      {uncertainCount > 0 && (
        <Notice
          tone="ai"
          icon="sparkles"
          title={t('review.uncertainTitle', { count: uncertainCount })}
          message={t('review.uncertainMessage')}
          style={styles.notice}
        />
      )}
      {foreignPriceCount > 0 && (
        <Notice
          tone="warning"
          icon="pricetag-outline"
          title={t('review.foreignPricesTitle', { count: foreignPriceCount })}
          message={t('review.foreignPricesMessage', { currency })}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
