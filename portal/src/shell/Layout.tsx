import { Alert, AppShell, Burger, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { AlertCountBadge } from '../features/alerts/AlertCountBadge';
import { AlertEffects } from '../features/alerts/AlertEffects';
import { CallOverlay } from '../features/call/CallOverlay';
import { PasskeyOffer } from '../features/passkey/PasskeyOffer';
import { SetupNotice } from '../features/site/SetupNotice';
import { useIsInterrupted } from '../services/realtime';
import { Brand, Icon } from '../ui';
import classes from './Layout.module.css';
import { Navigation } from './Navigation';

export function Layout() {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: 228, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, md: 32 }}
      withBorder={false}
    >
      <a href="#content" className={classes.skipLink}>
        {t('nav.skip')}
      </a>
      <AppShell.Header hiddenFrom="sm" className={classes.bar} data-print="hidden">
        <Group h="100%" px="md">
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('nav.menu')}
            color="var(--color-onHero)"
          />
          <Brand />
          <AlertCountBadge />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className={classes.bar} data-print="hidden">
        <Navigation onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main id="content" className={classes.main}>
        <Stack maw={1280} mx="auto">
          <NotLiveWarning />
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
    <Alert
      color="red"
      icon={<Icon path={mdiCloudOffOutline} />}
      title={t('live.warningTitle')}
      data-print="hidden"
    >
      {t('live.warning')}
    </Alert>
  );
}
