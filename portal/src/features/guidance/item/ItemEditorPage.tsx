import type { Schema } from '@calendula/common';
import { Alert, Box, Button, Flex, Group, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams, useSearchParams } from 'react-router';
import { api } from '../../../services/api';
import { NotFoundPage } from '../../../shell/ErrorPages';
import { ErrorAlert, LeaveGuard, PageHeader, SAVED_STATE, validateAndFocus } from '../../../ui';
import { BackLink } from '../BackLink';
import { PhonePreview } from '../PhonePreview';
import { UPLOAD_KEY, useLibraryMutation, type Library } from '../queries';
import { CardFields } from './CardFields';
import {
  buildNewContent,
  convertToContent,
  convertToDraft,
  validateDraft,
  type ItemDraft,
} from './draft';
import { TagFields } from './TagFields';
import { VideoFields } from './VideoFields';

export function ItemEditorPage({ library }: { library: Library }) {
  const { guidanceId } = useParams();
  const item = library.items.find(({ id }) => id === guidanceId);
  if (guidanceId && !item) return <NotFoundPage />;
  return <ItemEditor key={guidanceId} library={library} item={item} />;
}

function ItemEditor({ library, item }: { library: Library; item?: Schema<'GuidanceItem'> }) {
  const { t } = useTranslation(['guidance', 'common']);
  const navigate = useNavigate();
  const [search] = useSearchParams();
  const { symptoms } = library.catalogue;
  // A refetch must not move the base, or a colleague's version would be overwritten unseen.
  const [base] = useState(item);
  const [initialValues] = useState(() =>
    convertToDraft(base?.content ?? buildNewContent(search, symptoms)),
  );
  const form = useForm<ItemDraft>({ initialValues, validate: (draft) => validateDraft(draft, t) });
  const [cardIndex, setCardIndex] = useState(0);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
  const content = convertToContent(form.values);
  const findSymptom = (symptomId: string) => symptoms.find(({ id }) => id === symptomId);
  const initialSymptom = findSymptom(initialValues.symptomId);

  const saving = useLibraryMutation(
    (shouldPublish: boolean) =>
      base
        ? api.put('/guidance/items/{guidanceId}', {
            path: { guidanceId: base.id },
            body: { baseVersion: base.version, content, shouldPublish },
          })
        : api.post('/guidance/items', { body: { content, shouldPublish } }),
    (_, shouldPublish) => t(shouldPublish ? 'item.published' : 'editor.saved'),
  );
  const saveItem = (shouldPublish: boolean) => {
    if (!validateAndFocus(form)) return;
    saving.mutate(shouldPublish, {
      onSuccess: () =>
        void navigate(`/content/symptoms/${content.symptomId}`, { state: SAVED_STATE }),
    });
  };
  const isBusy = isUploading || saving.isPending;

  return (
    <>
      <BackLink
        to={initialSymptom ? `/content/symptoms/${initialSymptom.id}` : '/content'}
        label={initialSymptom?.name ?? t('title')}
      />
      <PageHeader
        title={t(base ? 'editor.editTitle' : 'newItem')}
        subtitle={base && t('item.version', { version: base.version })}
      />
      <Flex gap="lg" direction={{ base: 'column', lg: 'row' }}>
        <Stack flex={1} miw={0}>
          <TagFields form={form} symptoms={symptoms} />
          {content.kind === 'cards' ? (
            <CardFields form={form} items={library.items} onCardFocus={setCardIndex} />
          ) : (
            <VideoFields form={form} items={library.items} />
          )}
          {Object.keys(form.errors).length > 0 && <Alert color="red">{t('editor.invalid')}</Alert>}
          <ErrorAlert error={saving.error} namespace="guidance" />
          <Group justify="flex-end">
            <Button
              variant="default"
              disabled={isBusy}
              loading={saving.isPending && !saving.variables}
              onClick={() => saveItem(false)}
            >
              {t('editor.saveDraft')}
            </Button>
            <Button
              disabled={isBusy}
              loading={saving.isPending && saving.variables}
              onClick={() => saveItem(true)}
            >
              {t('item.publish')}
            </Button>
          </Group>
        </Stack>
        <div>
          <Box pos="sticky" top={16}>
            <PhonePreview
              content={content}
              symptomName={findSymptom(content.symptomId)?.name}
              cardIndex={Math.min(cardIndex, content.cards.length - 1)}
              onCardChange={setCardIndex}
            />
          </Box>
        </div>
      </Flex>
      {form.isDirty() && <LeaveGuard />}
    </>
  );
}
