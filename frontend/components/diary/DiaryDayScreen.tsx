import { formatDate, type Schema } from '@calendula/common';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCycleLabel } from '../../hooks/useCycleLabel';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useEntryOfAnyDate, useSymptomsOfVersion } from '../../services/record/history';
import type { DiaryEntry } from '../../utils/diary';
import { getMoodLevel } from '../record/moodLevels';
import { PhotoThumbnail } from '../record/PhotoThumbnail';
import { useEntryWording } from '../record/useEntryWording';
import {
  Button,
  Card,
  EmptyState,
  GradeBadge,
  Heading,
  ListRow,
  Notice,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '../ui';

export function DiaryDayScreen() {
  const { t } = useTranslation('record');
  const { date } = useLocalSearchParams<{ date: string }>();
  const query = useEntryOfAnyDate(date);
  const isToday = date === useToday();
  return (
    <Screen
      header={
        <StackHeader title={formatDate(date, 'weekdayDayMonth')} subtitle={useCycleLabel(date)} />
      }
      footer={
        isToday && (
          <Button
            label={t(query.data ? 'diary.edit' : 'diary.start')}
            icon="pencil-outline"
            onPress={() => router.push('/record')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(entry) =>
          entry ? (
            <EntryDetails entry={entry} isLocked={!isToday} />
          ) : (
            <EmptyState
              icon="notebook-outline"
              title={t('diary.noEntry')}
              message={t('diary.noEntryMessage')}
            >
              <Button
                label={t('diary.open')}
                variant="secondary"
                onPress={() => router.dismissTo('/diary')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

function EntryDetails({ entry, isLocked }: { entry: DiaryEntry; isLocked: boolean }) {
  const { t } = useTranslation(['record', 'common']);
  const symptoms = useSymptomsOfVersion(entry.catalogueVersion);
  return (
    <>
      {entry.isWaiting && <Notice tone="accent" message={t('common:waitingToSync')} />}
      {!!entry.alertAcknowledgedAt && (
        <Notice
          tone="success"
          message={t('diary.seen', { time: formatDate(entry.alertAcknowledgedAt, 'dateTime') })}
        />
      )}
      {entry.items.length === 0 && (
        <ListRow title={t('noSymptoms')} icon="white-balance-sunny" tone="accent" />
      )}
      {entry.items.map((item) => (
        <ItemCard
          key={item.symptomId}
          item={item}
          symptom={symptoms.find(({ id }) => id === item.symptomId)}
        />
      ))}
      {entry.emotionTemp !== undefined && (
        <ListRow
          title={t('scaleAnswer', { number: entry.emotionTemp, max: 100 })}
          subtitle={t('mood.caption')}
          icon={getMoodLevel(entry.emotionTemp).icon}
        />
      )}
      {isLocked && <Notice icon="lock-outline" message={t('diary.locked')} />}
    </>
  );
}

function listOptionLabels({ options = [] }: Schema<'Question'>): string {
  return options.flatMap(({ label, isRetired }) => (isRetired ? [] : label)).join('; ');
}

function ItemCard({ item, symptom }: { item: Schema<'SymptomItem'>; symptom?: Schema<'Symptom'> }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { describeAnswer } = useEntryWording();
  return (
    <Card>
      <View style={styles.row}>
        <GradeBadge grade={item.grade} />
        <View style={styles.fill}>
          <Heading variant="label">{symptom?.name ?? item.symptomId}</Heading>
          <Text color="textSecondary">
            {item.isGradeDerived ? t('diary.gradeNotChosen') : symptom?.gradeAnchors[item.grade]}
          </Text>
        </View>
      </View>
      {symptom?.questions.map((question) => {
        const answer = item.answers.find(({ questionId }) => questionId === question.id);
        return (
          answer && (
            <View key={question.id}>
              <Text variant="caption" color="textSecondary">
                {question.type === 'multi' && !answer.optionIds?.length
                  ? t('diary.questionWithOptions', {
                      question: question.text,
                      options: listOptionLabels(question),
                    })
                  : question.text}
              </Text>
              <Text>{describeAnswer(question, answer)}</Text>
            </View>
          )
        );
      })}
      {item.photoIds.length > 0 && (
        <View style={[styles.row, styles.photos]}>
          {item.photoIds.map((photoId, index) => (
            <PhotoThumbnail key={photoId} photoId={photoId} number={index + 1} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photos: { flexWrap: 'wrap' },
  fill: { flex: 1 },
}));
