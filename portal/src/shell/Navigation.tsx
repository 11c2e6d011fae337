import { Box, Stack, UnstyledButton } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiAccountCircleOutline,
  mdiAccountGroupOutline,
  mdiBellOutline,
  mdiBookOpenOutline,
  mdiCalendarMonthOutline,
  mdiClipboardTextOutline,
  mdiFormatListBulleted,
  mdiHistory,
  mdiHospitalBuilding,
  mdiLogout,
  mdiTrayArrowDown,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { AlertCountBadge } from '../features/alerts/AlertCountBadge';
import { EnrolmentCountBadge } from '../features/enrolment/EnrolmentCountBadge';
import { useStaff } from '../services/account';
import { api, setAccount } from '../services/api';
import { useErrorMessage } from '../services/errors';
import { useIsLive } from '../services/realtime';
import { Brand, Icon, showErrorToast } from '../ui';
import classes from './Layout.module.css';
import { SoundButton } from './SoundButton';

const STAFF_LINKS = [
  { page: 'patients', icon: mdiAccountGroupOutline },
  { page: 'alerts', icon: mdiBellOutline },
  { page: 'schedule', icon: mdiCalendarMonthOutline },
] as const;

const COORDINATOR_LINKS = [
  ...STAFF_LINKS,
  { page: 'enrolment', icon: mdiAccountCheckOutline },
  { page: 'roster', icon: mdiFormatListBulleted },
  { page: 'content', icon: mdiBookOpenOutline },
  { page: 'survey', icon: mdiClipboardTextOutline },
  { page: 'exports', icon: mdiTrayArrowDown },
  { page: 'audit', icon: mdiHistory },
  { page: 'site', icon: mdiHospitalBuilding },
] as const;

export function Navigation({ onNavigate }: { onNavigate: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const staff = useStaff();
  const isLive = useIsLive();
  const signOut = useMutation({
    mutationFn: () => api.post('/auth/sign-out'),
    onSuccess: () => setAccount(null),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  return (
    <Stack gap={4} p={14} h="100%" className={classes.navigation}>
      <Box visibleFrom="md" px={8} pt={10} pb={22}>
        <Brand />
      </Box>
      {(staff.isCoordinator ? COORDINATOR_LINKS : STAFF_LINKS).map(({ page, icon }) => (
        <NavLink key={page} to={`/${page}`} className={classes.link} onClick={onNavigate}>
          <Icon path={icon} />
          <span>{t(`nav.${page}`)}</span>
          {page === 'alerts' && <AlertCountBadge />}
          {page === 'enrolment' && <EnrolmentCountBadge />}
        </NavLink>
      ))}
      <Box flex={1} />
      <SoundButton />
      <NavLink to="/account" className={classes.link} onClick={onNavigate}>
        <Icon path={mdiAccountCircleOutline} />
        <span>{staff.name}</span>
      </NavLink>
      <UnstyledButton className={classes.link} onClick={() => signOut.mutate()}>
        <Icon path={mdiLogout} />
        <span>{t('nav.signOut')}</span>
      </UnstyledButton>
      <div role="status" className={classes.liveStatus} data-live={isLive}>
        {t(isLive ? 'live.connected' : 'live.disconnected')}
      </div>
    </Stack>
  );
}
