import { useIsFocused } from '@react-navigation/native';
import { useDiscardGuard } from '../../hooks/common/forms/useDiscardGuard.js';
import { DiscardSheet } from '../common/layout/ConfirmSheet.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';

/** The frame of an AI entry screen. It asks before closing while `hasInput`. */
export function AiEntryLayout({ title, hasInput = false, footer, children }) {
  // Review closes this screen from above, once the input has been added.
  const isFocused = useIsFocused();
  const { sheetProps } = useDiscardGuard(hasInput && isFocused);
  return (
    <>
      <Screen header={<ScreenHeader title={title} dismissal="close" />} footer={footer}>
        {children}
      </Screen>
      <DiscardSheet {...sheetProps} />
    </>
  );
}
