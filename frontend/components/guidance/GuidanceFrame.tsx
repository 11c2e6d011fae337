import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnrolment } from '../../context/AccountContext';
import { createStyles } from '../../hooks/useTheme';
import type { Mission } from '../../utils/missions';
import { CallButton } from '../help/CallButton';
import { ContactSheet } from '../help/ContactList';
import { Button, IconButton, Notice, Screen, StackHeader } from '../ui';
import { useFinishMission } from './useFinishMission';
import { useSymptomLabel } from './useSymptomLabel';

interface Props {
  mission: Mission;
  isScrollable: boolean;
  onPrevious?: () => void;
  /** Without it, the main button is "Done". */
  onNext?: () => void;
  children: ReactNode;
}

/** The header and buttons that a deck and a video share. */
export function GuidanceFrame({ mission, isScrollable, onPrevious, onNext, children }: Props) {
  const { t } = useTranslation(['common', 'guidance']);
  const styles = useStyles();
  const { urgentPhone, emergencyPhone } = useEnrolment().site.contacts;
  const [areContactsVisible, setAreContactsVisible] = useState(false);
  const finishing = useFinishMission(mission);
  const { urgency } = mission.symptom;
  const header = (
    <StackHeader
      title={mission.guidance.content.title}
      subtitle={useSymptomLabel(mission.symptom)}
      action={
        <IconButton
          label={t('contacts.title')}
          icon="phone-outline"
          onPress={() => setAreContactsVisible(true)}
        />
      }
    />
  );
  const footer = (
    <>
      {finishing.isError && <Notice tone="danger" message={t('errors.storage')} />}
      {urgency !== 'none' && (
        <CallButton number={urgency === 'emergency' ? emergencyPhone : urgentPhone} />
      )}
      <View style={styles.buttons}>
        {onPrevious && (
          <Button label={t('guidance:deck.previous')} variant="secondary" onPress={onPrevious} />
        )}
        <Button
          label={t(onNext ? 'actions.next' : 'actions.done')}
          trailingIcon={onNext ? 'arrow-right' : 'check'}
          isBusy={finishing.isPending || finishing.isSuccess}
          style={styles.mainButton}
          onPress={onNext ?? (() => finishing.mutate())}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={isScrollable}>
      {children}
      <ContactSheet isVisible={areContactsVisible} onClose={() => setAreContactsVisible(false)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: { flexGrow: 1 },
}));
