import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { Notice } from '../common/Notice.js';

const FAILURE_TITLE_KEYS = {
  timeout: 'failures.timeout',
  ai_timeout: 'failures.timeout',
  network_error: 'failures.unreachable',
  database_unavailable: 'failures.unreachable',
  ai_busy: 'failures.busy',
  rate_limited: 'failures.rateLimited',
  unauthorized: 'failures.signedOut',
  pro_required: 'failures.proRequired',
};

function describeRequest({ kind, isOnline, failureCode }, t) {
  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      title: t('needsInternet'),
      message: t(`${kind}.offline`),
    };
  }
  switch (failureCode) {
    case null:
      return null;
    case 'nothing_recognised':
      return {
        tone: 'warning',
        icon: 'search-outline',
        title: t('nothingRecognised'),
        message: t(`${kind}.emptyHint`),
      };
    case 'unreadable_photo':
      return {
        tone: 'error',
        icon: 'image-outline',
        title: t('failures.unreadablePhoto'),
        message: t('failures.unreadablePhotoHint'),
      };
    default:
      return {
        tone: 'error',
        icon: 'alert-circle-outline',
        title: t(FAILURE_TITLE_KEYS[failureCode] ?? 'failures.unexpected'),
        message: t(`${kind}.inputKept`),
      };
  }
}

/** Shows why `request` cannot run or returned no items. Otherwise shows `fallbackNotice`. */
export function AiRequestNotice({ request, fallbackNotice = null }) {
  const { t } = useTranslation('ai');
  const notice = describeRequest(request, t) ?? fallbackNotice;
  useAnnouncement(notice?.title);
  return notice && <Notice role="alert" {...notice} />;
}
