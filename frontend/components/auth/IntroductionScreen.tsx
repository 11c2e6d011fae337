import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStepBack } from '../../hooks/useStepBack';
import { Button, EmptyState, navigateBack, ProgressBar, Screen, StackHeader } from '../ui';

const PAGES = [
  { name: 'purpose', icon: 'notebook-edit-outline', tone: 'accent' },
  { name: 'readers', icon: 'account-group-outline', tone: 'neutral' },
  { name: 'emergencies', icon: 'phone-alert', tone: 'danger' },
] as const;

export function IntroductionScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const [pageIndex, setPageIndex] = useState(0);
  const { name, icon, tone } = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;
  const position = t('introduction.position', { position: pageIndex + 1, count: PAGES.length });
  const openSignIn = () => router.replace('/sign-in');
  const showPreviousPage = () => setPageIndex(pageIndex - 1);
  useStepBack(pageIndex > 0, showPreviousPage);
  useAnnouncement(t(`introduction.${name}.title`));
  return (
    <Screen
      header={
        <StackHeader
          title={t('introduction.title')}
          subtitle={position}
          onBack={pageIndex > 0 ? showPreviousPage : navigateBack}
        />
      }
      footer={
        <>
          <Button
            label={isLastPage ? t('introduction.finish') : t('common:actions.next')}
            trailingIcon="arrow-right"
            onPress={isLastPage ? openSignIn : () => setPageIndex(pageIndex + 1)}
          />
          {!isLastPage && (
            <Button label={t('introduction.skip')} variant="plain" onPress={openSignIn} />
          )}
        </>
      }
    >
      <ProgressBar label={position} value={pageIndex + 1} max={PAGES.length} />
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`introduction.${name}.title`)}
        message={t(`introduction.${name}.message`)}
      />
    </Screen>
  );
}
