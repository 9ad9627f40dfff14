import { formatItemName } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/common/forms/useDiscardGuard.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { assignLine, editLine, toggleLine } from '../../hooks/receipts/receiptDraft.js';
import { useSaveReceipt } from '../../hooks/receipts/useSaveReceipt.js';
import { Button } from '../common/controls/Button.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { ConfirmSheet, DiscardSheet } from '../common/layout/ConfirmSheet.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { AssignLineForm } from './AssignLineForm.js';
import { LinePriceForm } from './LinePriceForm.js';
import { ReceiptLineList } from './ReceiptLineList.js';
import { ReceiptSummary } from './ReceiptSummary.js';
import { ReceiptTotalsForm } from './ReceiptTotalsForm.js';

/** Edits and saves `initialDraft`, from `prepareReceipt`. */
export function ReceiptReview({ initialDraft }) {
  const { t } = useTranslation('receipts');
  const [draft, setDraft] = useState(initialDraft);
  const discardGuard = useDiscardGuard(draft !== initialDraft);
  const { saveDraft, isSaving } = useSaveReceipt({ onSaved: discardGuard.allowRemoval });
  const assignSheet = useSheet();
  const priceSheet = useSheet();
  const totalsSheet = useSheet();
  const duplicateSheet = useSheet();
  const { scope, scannedTrip } = draft;
  const isOnOtherTrip = scannedTrip !== null && !scannedTrip.recordIds.includes(scope.tripId);

  function applyDraft(sheet, editedDraft) {
    setDraft(editedDraft);
    sheet.close();
  }

  function handleToggle(line) {
    if (line.name === null) {
      assignSheet.open(line);
    } else {
      setDraft((current) => toggleLine(current, line));
    }
  }

  const footer = (
    <Button
      label={t(scope.tripId ? 'review.save' : 'review.saveAndFinish')}
      isLoading={isSaving}
      onPress={() => (isOnOtherTrip ? duplicateSheet.open() : saveDraft(draft))}
    />
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('review.title')} />}
        footer={footer}
        isScrollable={false}
      >
        <ReceiptLineList
          draft={draft}
          header={<ReceiptSummary draft={draft} onEdit={() => totalsSheet.open()} />}
          onToggle={handleToggle}
          onAssign={assignSheet.open}
          onEdit={priceSheet.open}
        />
      </Screen>
      <FormSheet isOpen={assignSheet.isOpen} onClose={assignSheet.close} title={t('assign.title')}>
        <AssignLineForm
          draft={draft}
          line={assignSheet.value}
          onAssign={(choice) =>
            applyDraft(assignSheet, assignLine(draft, assignSheet.value, choice))
          }
        />
      </FormSheet>
      <FormSheet
        isOpen={priceSheet.isOpen}
        onClose={priceSheet.close}
        title={formatItemName(priceSheet.value?.name ?? t('line.unnamed'))}
      >
        <LinePriceForm
          draft={draft}
          line={priceSheet.value}
          onSave={(changes) => applyDraft(priceSheet, editLine(draft, priceSheet.value, changes))}
        />
      </FormSheet>
      <FormSheet isOpen={totalsSheet.isOpen} onClose={totalsSheet.close} title={t('totals.title')}>
        <ReceiptTotalsForm
          draft={draft}
          onSave={(totals) => applyDraft(totalsSheet, { ...draft, ...totals })}
        />
      </FormSheet>
      <ConfirmSheet
        isOpen={duplicateSheet.isOpen}
        onClose={duplicateSheet.close}
        onConfirm={() => saveDraft(draft)}
        emoji="🧾"
        title={t('duplicate.question')}
        message={t('duplicate.consequence')}
        confirmLabel={t('duplicate.confirm')}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}
