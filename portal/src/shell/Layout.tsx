import { Alert, AppShell, Box, Burger, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiBellOutline, mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, Outlet, ScrollRestoration } from 'react-router';
import { AlertCountBadge } from '../features/alerts/AlertCountBadge';
import { AlertEffects } from '../features/alerts/AlertEffects';
import { SessionEndingNotice } from '../features/auth/SessionEndingNotice';
import { CallOverlay } from '../features/call/CallOverlay';
import { PasskeyOffer } from '../features/passkey/PasskeyOffer';
import { SetupNotice } from '../features/site/SetupNotice';
import { useIsInterrupted } from '../services/realtime';
import { Brand, Icon } from '../ui';
import classes from './Layout.module.css';
import { Navigation } from './Navigation';
import { SoundButton } from './SoundButton';

export function Layout() {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 56, md: 0 } }}
      navbar={{ width: 228, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, md: 32 }}
      withBorder={false}
    >
      <a href="#content" className={classes.skipLink}>
        {t('nav.skip')}
      </a>
      <AppShell.Header hiddenFrom="md" className={classes.bar} data-print="hidden">
        <Group h="100%" px="md">
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('nav.menu')}
            aria-expanded={isMenuOpen}
            color="var(--color-onHero)"
          />
          <Brand />
          <Box flex={1} />
          <Box visibleFrom="xs">
            <SoundButton />
          </Box>
          <Link to="/alerts" className={classes.link} onClick={menu.close}>
            <Icon path={mdiBellOutline} />
            <span>{t('nav.alerts')}</span>
            <AlertCountBadge />
          </Link>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className={classes.bar} data-collapsed={!isMenuOpen} data-print="hidden">
        <Navigation onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main id="content" className={classes.main}>
        <Stack maw={1280} mx="auto">
          <Stack gap="xs" className={classes.notices} data-print="hidden">
            <NotLiveWarning />
            <SessionEndingNotice />
          </Stack>
          <SetupNotice />
          <PasskeyOffer />
          <Outlet />
        </Stack>
      </AppShell.Main>
      <ScrollRestoration />
      <AlertEffects />
      <CallOverlay />
    </AppShell>
  );
}

function NotLiveWarning() {
  const { t } = useTranslation();
  if (!useIsInterrupted()) return null;
  return (
    <Alert color="red" icon={<Icon path={mdiCloudOffOutline} />} title={t('live.warningTitle')}>
      {t('live.warning')}
    </Alert>
  );
}
