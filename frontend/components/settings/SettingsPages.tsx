import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../services/permissions';
import { getCameraPermission } from '../../services/record/photos';
import { NotificationPermission } from '../calendar/NotificationPermission';
import { ReminderSettings } from '../calendar/ReminderSettings';
import { CallPermissions } from '../call/CallPermissions';
import { CallTeamButtons } from '../call/CallTeamButtons';
import { ConditionPermissions } from '../condition/ConditionPermissions';
import { ContactList } from '../help/ContactList';
import { PasskeySettings } from '../passkey/PasskeySettings';
import { Button, ListGroup, Screen, StackHeader, Text } from '../ui';
import { PermissionRow } from './PermissionRow';
import { PrivacyNotice } from './PrivacyNotice';
import { TextSizeSettings } from './TextSizeSettings';

export type SettingsPageName =
  'team' | 'reminders' | 'text-size' | 'permissions' | 'passkeys' | 'privacy';

function SettingsPage({ name, children }: PropsWithChildren<{ name: SettingsPageName }>) {
  const { t } = useTranslation('settings');
  return <Screen header={<StackHeader title={t(`pages.${name}.title`)} />}>{children}</Screen>;
}

export function TeamScreen() {
  return (
    <SettingsPage name="team">
      <ContactList />
      <CallTeamButtons />
    </SettingsPage>
  );
}

export function RemindersScreen() {
  return (
    <SettingsPage name="reminders">
      <ReminderSettings />
    </SettingsPage>
  );
}

export function TextSizeScreen() {
  return (
    <SettingsPage name="text-size">
      <TextSizeSettings />
    </SettingsPage>
  );
}

export function PermissionsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <SettingsPage name="permissions">
      <Text color="textSecondary">{t('permissions.explanation')}</Text>
      <ListGroup>
        <NotificationPermission />
        <PermissionRow
          title={t('permissions.camera')}
          purpose={t('permissions.cameraPurpose')}
          icon="camera-outline"
          getState={getCameraPermission}
        />
        <CallPermissions />
        <ConditionPermissions />
      </ListGroup>
      <Button
        label={t('common:actions.openSettings')}
        variant="plain"
        onPress={openSystemSettings}
      />
    </SettingsPage>
  );
}

export function PasskeysScreen() {
  return (
    <SettingsPage name="passkeys">
      <PasskeySettings />
    </SettingsPage>
  );
}

export function PrivacyScreen() {
  return (
    <SettingsPage name="privacy">
      <PrivacyNotice />
    </SettingsPage>
  );
}
