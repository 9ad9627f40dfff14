import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { describeBuyer } from '../../hooks/spending/describeBuyer.js';
import { Button } from '../common/controls/Button.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { ScanReceiptCard } from '../receipts/ScanReceiptCard.js';
import { PurchaseList } from '../spending/PurchaseList.js';
import { TripSummary } from './TripSummary.js';

/** A past trip: its summary, its purchases, and a button that calls `onDelete` after a question. */
export function TripDetails({ summary, onDelete }) {
  const { t } = useTranslation('trips');
  const { trip, accountId } = summary;
  const deleteSheet = useSheet();
  const lines = t('lines', { count: trip.purchases.length });
  const describeOrigin = (purchase) =>
    purchase.buyerId === trip.buyerId ? '' : describeBuyer(purchase, { accountId, t });
  const header = (
    <>
      <TripSummary summary={summary} />
      <ScanReceiptCard
        shop={{
          tripId: trip.id,
          currency: trip.currency,
          typedTotalMinor: trip.hasTotal ? trip.totalMinor : null,
        }}
        hasReceipt={trip.receiptFingerprint !== null}
        style={styles.receiptCard}
      />
    </>
  );

  return (
    <>
      <PurchaseList
        header={header}
        sections={[{ key: trip.id, values: trip.purchases }]}
        renderHeading={() => <SectionHeading title={lines} />}
        describeOrigin={describeOrigin}
        footer={
          <Button
            variant="dangerText"
            label={t('delete')}
            onPress={() => deleteSheet.open()}
            style={styles.deleteButton}
          />
        }
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onConfirm={onDelete}
        emoji="🧾"
        title={t('deleteTitle')}
        message={t('deleteMessage', {
          context: trip.sharedListId === null ? undefined : 'shared',
          lines,
        })}
        confirmLabel={t('delete')}
        isDestructive
      />
    </>
  );
}

const styles = StyleSheet.create({
  receiptCard: { marginTop: SPACING.md },
  deleteButton: { marginTop: SPACING.md },
});
