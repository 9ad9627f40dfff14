import { useTranslation } from 'react-i18next';
import { Button } from '../common/controls/Button.js';

/** Camera first, or the library first when the camera is denied. */
export function PhotoSourceButtons({
  permission,
  isDisabled,
  takeLabel,
  onTakePhoto,
  onPickPhoto,
}) {
  const { t } = useTranslation('ai');
  const isDenied = permission.status === 'denied';
  const libraryButton = (
    <Button
      label={t('scan.pick')}
      icon="images-outline"
      variant={isDenied ? 'primary' : 'text'}
      isDisabled={isDisabled}
      onPress={onPickPhoto}
    />
  );

  if (!isDenied) {
    return (
      <>
        <Button
          label={takeLabel ?? t('scan.take')}
          icon="camera-outline"
          isDisabled={isDisabled}
          onPress={onTakePhoto}
        />
        {libraryButton}
      </>
    );
  }
  return (
    <>
      {libraryButton}
      {permission.canAskAgain ? (
        <Button label={t('scan.allow')} variant="text" onPress={permission.request} />
      ) : (
        <Button label={t('openSettings')} variant="text" onPress={permission.openSettings} />
      )}
    </>
  );
}
