import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFontScale } from '../../hooks/useFontScale';
import { useStepBack } from '../../hooks/useStepBack';
import { createStyles } from '../../hooks/useTheme';
import { Button, Heading, navigateBack, ProgressBar, Screen, StackHeader, Text } from '../ui';
import { IntroductionPicture } from './IntroductionPicture';

const PAGES = ['purpose', 'readers', 'emergencies'] as const;
const MAX_PICTURE_HEIGHT = 260;

export function IntroductionScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const [pageIndex, setPageIndex] = useState(0);
  const name = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;
  const position = t('introduction.position', { position: pageIndex + 1, count: PAGES.length });
  const openSignIn = () => router.replace('/sign-in');
  const showPreviousPage = () => setPageIndex(pageIndex - 1);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [pageIndex]);
  useStepBack(pageIndex > 0, showPreviousPage);
  useAnnouncement(t(`introduction.${name}.title`));
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader
          title={t('introduction.title')}
          subtitle={position}
          onBack={pageIndex > 0 ? showPreviousPage : navigateBack}
        />
      }
      footer={
        <View style={styles.buttons}>
          {!isLastPage && (
            <Button label={t('introduction.skip')} variant="plain" onPress={openSignIn} />
          )}
          <Button
            label={isLastPage ? t('introduction.finish') : t('common:actions.next')}
            trailingIcon="arrow-right"
            onPress={isLastPage ? openSignIn : () => setPageIndex(pageIndex + 1)}
            style={styles.mainButton}
          />
        </View>
      }
    >
      <ProgressBar label={position} value={pageIndex + 1} max={PAGES.length} />
      <View style={styles.page}>
        <IntroductionPicture
          name={name}
          height={Math.min(MAX_PICTURE_HEIGHT, (height * 0.3) / fontScale)}
        />
        <Heading variant="title" isCentered>
          {t(`introduction.${name}.title`)}
        </Heading>
        <Text color="textSecondary" isCentered>
          {t(`introduction.${name}.message`)}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  mainButton: { flex: 1 },
}));
