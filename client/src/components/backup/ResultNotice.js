import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Notice } from '../common/Notice.js';

/** Shows and announces `result`, `{ title, message, isError? }`; renders nothing without one. */
export function ResultNotice({ result }) {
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
    />
  );
}
