import { Stack } from '@mantine/core';
import { Route, Routes } from 'react-router';
import { NotFoundPage } from '../../shell/ErrorPages';
import { QueryView } from '../../ui';
import { ItemEditorPage } from './item/ItemEditorPage';
import { OverviewPage } from './OverviewPage';
import { useLibrary } from './queries';
import { SymptomEditorPage } from './symptom/SymptomEditorPage';
import { SymptomPage } from './SymptomPage';

export function ContentPage() {
  return (
    <Stack>
      <QueryView query={useLibrary()} skeletonHeights={[56, 84, 420]}>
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
