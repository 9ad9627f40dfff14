import { useTranslation } from 'react-i18next';
import { AiEntryLayout } from '../../components/ai/AiEntryLayout.js';
import { AiRequestNotice } from '../../components/ai/AiRequestNotice.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Text } from '../../components/common/Text.js';
import { ReceiptPhotos } from '../../components/receipts/ReceiptPhotos.js';
import { ReceiptScanButtons } from '../../components/receipts/ReceiptScanButtons.js';
import { useReceiptScan } from '../../hooks/receipts/useReceiptScan.js';

const PROBLEM_STYLES = {
  no_total: { tone: 'ai', icon: 'arrow-down-circle-outline' },
  no_receipt: { tone: 'warning', icon: 'search-outline' },
  other_currency: { tone: 'warning', icon: 'cash-outline' },
  refund: { tone: 'warning', icon: 'return-down-back-outline' },
  unreadable_photo: { tone: 'error', icon: 'image-outline' },
};

/** The route's parameters are the `shop` of `ScanReceiptCard`. */
export function ScanReceiptScreen({ route }) {
  const { t } = useTranslation('receipts');
  const { currency, typedTotalMinor, ...scope } = route.params;
  const scan = useReceiptScan({ scope, currency, typedTotalMinor });
  const { request, permission, photos, problem } = scan;

  if (permission.status === null) {
    return <AiEntryLayout title={t('scan.title')} />;
  }

  const problemNotice = problem && {
    ...PROBLEM_STYLES[problem],
    title: t(`problems.${problem}.title`, { currency }),
    message: t(`problems.${problem}.message`, { currency }),
  };

  return (
    <AiEntryLayout
      title={t('scan.title')}
      hasInput={photos.length > 0}
      footer={<ReceiptScanButtons scan={scan} />}
    >
      <AiRequestNotice request={request} fallbackNotice={problemNotice} />
      {photos.length > 0 ? (
        <ReceiptPhotos photos={photos} isReading={request.isPending} onRemove={scan.removePhoto} />
      ) : (
        <ReceiptIntroduction isDenied={permission.status === 'denied'} />
      )}
    </AiEntryLayout>
  );
}

function ReceiptIntroduction({ isDenied }) {
  const { t } = useTranslation('receipts');
  return (
    <EmptyState
      emojis={['🧾', '📷', isDenied ? '🖼️' : '✨']}
      title={t(isDenied ? 'ai:scan.deniedTitle' : 'scan.introTitle')}
      message={t(isDenied ? 'scan.deniedMessage' : 'scan.introMessage')}
    >
      <Text variant="caption" color="textSecondary" isCentered>
        {t('scan.longReceiptHint')}
      </Text>
    </EmptyState>
  );
}
