import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnForeground } from '../../hooks/useOnForeground';
import { openSystemSettings, type PermissionState } from '../../services/permissions';
import { ListRow, type IconName } from '../ui';

interface Props {
  title: string;
  /** What the permission is used for. */
  purpose: string;
  icon: IconName;
  /** Reads the state without prompting. */
  getState: () => Promise<PermissionState>;
  openSettings?: () => void;
}

export function PermissionRow({
  title,
  purpose,
  icon,
  getState,
  openSettings = openSystemSettings,
}: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<PermissionState>();
  useOnForeground(() => void getState().then(setState, () => setState('unavailable')));
  return (
    <ListRow
      title={title}
      status={state && t(`permissions.${state}`)}
      subtitle={purpose}
      icon={icon}
      tone={state === 'granted' ? 'success' : state === 'denied' ? 'accent' : 'neutral'}
      // iOS lists a permission in its settings only after the app has asked for it.
      onPress={state === 'granted' || state === 'denied' ? openSettings : undefined}
    />
  );
}
