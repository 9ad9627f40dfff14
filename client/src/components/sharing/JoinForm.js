import { parseInvitationCode } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useJoinForm } from '../../hooks/sharing/useJoinForm.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { StepHeading } from '../common/layout/StepHeading.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/layout/Card.js';
import { FormField } from '../common/forms/FormField.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Notice } from '../common/Notice.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { Text } from '../common/Text.js';
import { OpenAppButton } from './OpenAppButton.js';

/** A link fills in `initialCode` but does not join, because joining discloses the user's email. */
export function JoinForm({ initialCode }) {
  const { t } = useTranslation('sharing');
  const { account } = useAccount();
  const isOnline = useIsOnline();
  const form = useJoinForm(initialCode);
  const linkedCode = parseInvitationCode(initialCode);
  useAnnouncement(form.failure?.title);

  const footer = (
    <>
      <Button
        label={t(account ? 'join.submit' : 'join.signInAndSubmit')}
        isDisabled={!isOnline}
        isLoading={form.isJoining}
        onPress={form.submit}
      />
      {linkedCode && Platform.OS === 'web' && <OpenAppButton invitationCode={linkedCode} />}
    </>
  );
  const pasteButton = (
    <IconButton
      icon="clipboard-outline"
      label={t('join.paste')}
      color="primary"
      background={null}
      onPress={form.pasteCode}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('join.title')} dismissal="close" />} footer={footer}>
      {/* A notice takes the heading's position, so that it shows above the keyboard. */}
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.join')}
        />
      )}
      {isOnline && form.failure && (
        <Notice role="alert" tone="error" icon="alert-circle" {...form.failure} />
      )}
      {isOnline && !form.failure && (
        <StepHeading
          emoji="💌"
          title={t(linkedCode ? 'join.invitedHeading' : 'join.heading')}
          message={t(linkedCode ? 'join.invitedMessage' : 'join.message')}
        />
      )}
      <Card>
        <FormField
          control={form.control}
          name="code"
          label={t('join.field')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          trailing={pasteButton}
          frameStyle={styles.field}
          onChangeText={form.clearFailure}
          onSubmitEditing={isOnline ? form.submit : undefined}
        />
        <Text variant="caption" color="textSecondary">
          {t('join.privacy')}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: SPACING.xs },
});
