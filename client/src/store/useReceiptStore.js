import { create } from 'zustand';

/** The `draft` from `prepareReceipt` that the receipt's review opens with. */
export const useReceiptStore = create(() => ({ draft: null }));
