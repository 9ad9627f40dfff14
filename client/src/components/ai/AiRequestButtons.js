import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { Button } from '../common/controls/Button.js';

const BUILD_ACTION = { labelKey: 'buildList', icon: 'sparkles' };
const RETRY_ACTION = { labelKey: 'common:retry', icon: 'refresh' };
const ACCESS_ERROR_ACTIONS = {
  unauthorized: { labelKey: 'signIn', icon: 'log-in-outline' },
  pro_required: { labelKey: 'seePro', icon: 'sparkles' },
};

/** Sends the input of `request`, or shows progress and Cancel. Children are further actions. */
export function AiRequestButtons({ request, isDisabled = false, submitLabel, onSubmit, children }) {
  const { t } = useTranslation('ai');
  const pendingLabel = t(`${request.kind}.pending`);
  useAnnouncement(request.isPending ? pendingLabel : null);
  // Cancel replaces the children or the recording's stop button, under the same finger.
  useEffect(absorbSecondTap, [request.isPending]);

  if (request.isPending) {
    return (
      <>
        <Button label={t('common:cancel')} variant="text" onPress={request.reset} />
        <Button label={pendingLabel} variant="ai" isLoading />
      </>
    );
  }
  const { labelKey, icon } = request.failureCode
    ? (ACCESS_ERROR_ACTIONS[request.failureCode] ?? RETRY_ACTION)
    : BUILD_ACTION;
  return (
    <>
      {children}
      <Button
        label={submitLabel && !request.failureCode ? submitLabel : t(labelKey)}
        icon={icon}
        variant="ai"
        isDisabled={isDisabled || !request.isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
