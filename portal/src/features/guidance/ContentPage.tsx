import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Route, Routes } from 'react-router';
import { NotFoundPage } from '../../shell/ErrorPages';
import { PageHeader, QueryView } from '../../ui';
import { ItemEditorPage } from './item/ItemEditorPage';
import { OverviewPage } from './OverviewPage';
import { useLibrary } from './queries';
import { SymptomEditorPage } from './symptom/SymptomEditorPage';
import { SymptomPage } from './SymptomPage';

export function ContentPage() {
  const { t } = useTranslation('guidance');
  const query = useLibrary();
  return (
    <Stack>
      {!query.data && <PageHeader title={t('title')} subtitle={t('subtitle')} />}
      <QueryView query={query} skeletonHeights={[84, 420]}>
        {(library) => (
          <Routes>
            <Route index element={<OverviewPage library={library} />} />
            <Route path="symptoms/:symptomId" element={<SymptomPage library={library} />} />
            <Route
              path="symptoms/:symptomId/edit"
              element={<SymptomEditorPage library={library} />}
            />
            <Route path="items/new" element={<ItemEditorPage library={library} />} />
            <Route path="items/:guidanceId" element={<ItemEditorPage library={library} />} />
            <Route path="*" element={<NotFoundPage />} />
          </Routes>
        )}
      </QueryView>
    </Stack>
  );
}
