import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { countDone, type Mission } from '../../utils/missions';
import { Card, Heading, ProgressBar, RowContent } from '../ui';
import { MissionRow } from './MissionRow';

const PURPOSES = ['get_help', 'self_care'] as const;

/** `isAlerting` hides the progress card: "at your own pace" must not stand beside "call now". */
export function MissionList(props: { missions: Mission[]; isAlerting: boolean }) {
  const { missions, isAlerting } = props;
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  return (
    <>
      {!isAlerting && <ProgressCard missions={missions} />}
      {PURPOSES.map((purpose) => {
        const rows = missions.filter(({ guidance }) => guidance.content.purpose === purpose);
        if (rows.length === 0) return null;
        return (
          <Fragment key={purpose}>
            <Heading style={styles.section}>{t(`sections.${purpose}`)}</Heading>
            {rows.map((mission) => (
              <MissionRow key={mission.guidance.id} mission={mission} />
            ))}
          </Fragment>
        );
      })}
    </>
  );
}

function ProgressCard({ missions }: { missions: Mission[] }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const [count, doneCount] = [missions.length, countDone(missions)];
  const isComplete = doneCount === count;
  return (
    <Card style={styles.progress}>
      <RowContent
        icon={isComplete ? 'check' : 'hand-heart-outline'}
        tone={isComplete ? 'success' : 'highlight'}
        title={t('progress.count', { doneCount, count })}
        subtitle={t(isComplete ? 'progress.allDone' : 'progress.hint')}
      />
      <ProgressBar label={t('progress.label')} value={doneCount} max={count} />
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  section: { marginTop: spacing.sm },
  progress: { gap: spacing.lg, borderRadius: radius.tile },
}));
