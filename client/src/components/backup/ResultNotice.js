import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Notice } from '../common/Notice.js';

/** Shows and announces `result`, `{ title, message, isError? }`; renders nothing without one. */
export function ResultNotice({ result }) {
  const colors = useColors();
  useAnnouncement(result && `${result.title}. ${result.message}`);
  if (!result) {
    return null;
  }
  return (
    <Notice
      role="alert"
      tone={result.isError ? 'error' : 'primary'}
      icon={result.isError ? 'alert-circle' : 'checkmark-circle'}
      title={result.title}
      message={result.message}
      // A green notice would look like the tonal button below it.
      style={!result.isError && { backgroundColor: colors.surfaceVariant }}
    />
  );
}
