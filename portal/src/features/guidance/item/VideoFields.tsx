import { formatNumber, type Schema } from '@calendula/common';
import { Box, Button, Group, Input, NumberInput, Stack, Text, Textarea } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon, Panel, RemoveButton } from '../../../ui';
import { buildCaption, type ItemForm } from './draft';
import { ImageField } from './ImageField';
import { UploadButton } from './UploadButton';

const MAX_CAPTION_COUNT = 300;
const SECONDS_INPUT = {
  w: 84,
  min: 0,
  max: 86_400,
  decimalScale: 2,
  hideControls: true,
  allowNegative: false,
};

export function VideoFields({ form, items }: { form: ItemForm; items: Schema<'GuidanceItem'>[] }) {
  const { t } = useTranslation('guidance');
  const { videoId, posterId, durationSeconds } = form.values.video;
  const setVideo = (media: Schema<'GuidanceMedia'>) => {
    form.setFieldValue('video.videoId', media.id);
    form.setFieldValue('video.durationSeconds', media.durationSeconds ?? 0);
  };
  return (
    <>
      <Panel
        title={t('media.video')}
        aside={
          videoId && (
            <Text size="sm" c="dimmed">
              {t('videoLength', { seconds: formatNumber(durationSeconds) })}
            </Text>
          )
        }
      >
        <Stack gap={6} mb="md">
          <Input.Description>{t('media.videoHelp')}</Input.Description>
          <UploadButton
            kind="video"
            label={t(videoId ? 'media.replaceVideo' : 'media.uploadVideo')}
            onUploaded={setVideo}
          />
          {form.errors['video.videoId'] && (
            <Input.Error>{form.errors['video.videoId']}</Input.Error>
          )}
        </Stack>
        <ImageField
          label={t('media.poster')}
          items={items}
          imageId={posterId}
          error={form.errors['video.posterId']}
          onChange={(imageId) => form.setFieldValue('video.posterId', imageId)}
        />
      </Panel>
      <CaptionFields form={form} />
    </>
  );
}

function CaptionFields({ form }: { form: ItemForm }) {
  const { t } = useTranslation('guidance');
  const { captions } = form.values.video;
  const addCaption = () =>
    form.insertListItem('video.captions', buildCaption(Number(captions.at(-1)?.endSeconds)));
  return (
    <Panel title={t('captions.title')}>
      <Stack gap="sm">
        <Input.Description>{t('captions.help')}</Input.Description>
        {captions.map((_, index) => {
          const name = t('captions.caption', { number: index + 1 });
          const path = `video.captions.${index}`;
          return (
            <Group
              key={index}
              role="group"
              aria-label={name}
              gap="xs"
              wrap="nowrap"
              align="flex-start"
            >
              <NumberInput
                label={t('captions.start')}
                {...SECONDS_INPUT}
                {...form.getInputProps(`${path}.startSeconds`)}
              />
              <NumberInput
                label={t('captions.end')}
                {...SECONDS_INPUT}
                {...form.getInputProps(`${path}.endSeconds`)}
              />
              <Textarea
                label={name}
                flex={1}
                maxLength={200}
                autosize
                {...form.getInputProps(`${path}.text`)}
              />
              <Box mt={26}>
                <RemoveButton
                  name={name}
                  isDisabled={captions.length === 1}
                  onClick={() => form.removeListItem('video.captions', index)}
                />
              </Box>
            </Group>
          );
        })}
        <Button
          variant="default"
          w="fit-content"
          leftSection={<Icon path={mdiPlus} />}
          disabled={captions.length >= MAX_CAPTION_COUNT}
          onClick={addCaption}
        >
          {t('captions.add')}
        </Button>
      </Stack>
    </Panel>
  );
}
