import { useTranslation } from 'react-i18next';
import { AiEntryLayout } from '../../components/ai/AiEntryLayout.js';
import { AiRequestButtons } from '../../components/ai/AiRequestButtons.js';
import { AiRequestNotice } from '../../components/ai/AiRequestNotice.js';
import { NewListTypeChips } from '../../components/ai/NewListTypeChips.js';
import { PasteBox } from '../../components/ai/PasteBox.js';
import { useTextImport } from '../../hooks/ai/useTextImport.js';

export function ImportTextScreen() {
  const { t } = useTranslation('ai');
  const { request, text, hasText, excessLength, changeText, pasteText, clearText, buildList } =
    useTextImport();

  const footer = (
    <AiRequestButtons
      request={request}
      isDisabled={!hasText || excessLength > 0}
      onSubmit={buildList}
    />
  );

  return (
    <AiEntryLayout title={t('import.title')} hasInput={hasText} footer={footer}>
      <NewListTypeChips request={request} />
      <AiRequestNotice request={request} />
      <PasteBox
        text={text}
        excessLength={excessLength}
        onChangeText={changeText}
        onPaste={pasteText}
        onClear={clearText}
      />
    </AiEntryLayout>
  );
}
