import type { Schema } from '@calendula/common';
import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { mdiPencilOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, PageHeader, QueryView, ShowMoreButton } from '../../ui';
import { useQuestionSets } from './queries';
import { QuestionSetEditor } from './QuestionSetEditor';
import { QuestionSetView } from './QuestionSetView';

/** The coordinator's versions of the site's question set. */
export function SurveyPage() {
  const { t } = useTranslation(['survey', 'common']);
  const query = useQuestionSets();
  const [chosenVersion, setChosenVersion] = useState<number>();
  const [editor, setEditor] = useState<{ source: Schema<'SurveyQuestionSet'> | null }>();
  const latest = query.data?.[0];
  const chosen = query.data?.find(({ version }) => version === chosenVersion) ?? latest;

  if (editor && latest) {
    const closeEditor = () => {
      setEditor(undefined);
      setChosenVersion(undefined);
    };
    return (
      <QuestionSetEditor
        source={editor.source}
        latestVersion={latest.version}
        onClose={closeEditor}
      />
    );
  }
  return (
    <>
      <PageHeader title={t('page.title')} subtitle={t('page.subtitle')}>
        {chosen && (
          <>
            <Button
              variant="default"
              leftSection={<Icon path={mdiPencilOutline} />}
              onClick={() => setEditor({ source: chosen })}
            >
              {t('page.copy')}
            </Button>
            <Button
              leftSection={<Icon path={mdiPlus} />}
              onClick={() => setEditor({ source: null })}
            >
              {t('page.replace')}
            </Button>
          </>
        )}
      </PageHeader>
      <QueryView query={query} skeletonHeights={[36, 480]}>
        {(sets) => (
          <>
            <Group>
              <NativeSelect
                aria-label={t('page.version')}
                value={chosen?.version}
                data={sets.map(({ version }) => ({
                  value: String(version),
                  label: t(version === latest?.version ? 'page.currentVersion' : 'version', {
                    version,
                  }),
                }))}
                onChange={(event) => setChosenVersion(Number(event.currentTarget.value))}
              />
              <ShowMoreButton query={query} label={t('page.olderVersions')} />
            </Group>
            {chosen && <QuestionSetView questionSet={chosen} />}
            <Text size="sm" c="dimmed">
              {t('scoring')}
            </Text>
          </>
        )}
      </QueryView>
    </>
  );
}
