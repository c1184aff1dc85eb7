import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormFailure, showOnForm } from '@components/FormFailure';
import { Button, Card, FormTextField, Screen } from '@components/ui';
import { useUploadReel } from '@hooks/queries/content';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { reelUpload } from '@i18n/content';
import { type ReelText, reelTextSchema } from '@marea/core';
import { useOnline } from '@store/connection';
import { showToast } from '@store/overlays';
import { type FileChoice, FileField } from './components/FileField';

export function ReelUploadScreen(): ReactElement {
  const online = useOnline();
  const form = useForm({
    resolver: zodResolver(reelTextSchema),
    defaultValues: { title: '', category: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [video, setVideo] = useState<FileChoice>({});
  const [poster, setPoster] = useState<FileChoice>({});
  const [progress, setProgress] = useState(0);
  const [stopper] = useState(() => new AbortController());
  const { mutateAsync, isPending } = useUploadReel();

  const close = useDiscardGuard(isDirty || !!video.file || !!poster.file, {
    question: isPending ? reelUpload.stop : undefined,
    onDiscard: () => stopper.abort(),
  });

  async function upload(text: ReelText): Promise<void> {
    if (!video.file || !poster.file) return;
    setProgress(0);
    const files = { video: video.file, poster: poster.file };
    try {
      await mutateAsync({ ...text, ...files, signal: stopper.signal, onProgress: setProgress });
      showToast(reelUpload.done);
      close();
    } catch (error) {
      showOnForm(form, error);
    }
  }

  /** The server's refusal was about the files that she had before. */
  function choose(setFile: (choice: FileChoice) => void, choice: FileChoice): void {
    form.clearErrors('root');
    setFile(choice);
  }

  function submit(): void {
    if (!video.file) setVideo({ error: video.error ?? reelUpload.missing('video') });
    if (!poster.file) setPoster({ error: poster.error ?? reelUpload.missing('poster') });
    void form.handleSubmit(upload)();
  }

  const footer = (
    <>
      <FormFailure errors={errors} />
      <Button
        icon="upload"
        label={isPending ? reelUpload.progress(progress) : reelUpload.submit}
        busy={isSubmitting}
        disabled={!online}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={reelUpload.screenTitle} offlineMessage={reelUpload.offline} footer={footer}>
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label={reelUpload.title}
          readOnly={isPending}
        />
        <FormTextField
          control={form.control}
          name="category"
          label={reelUpload.category}
          hint={reelUpload.categoryHint}
          readOnly={isPending}
        />
      </Card>
      <Card>
        <FileField
          kind="video"
          choice={video}
          disabled={isPending}
          onChange={choice => choose(setVideo, choice)}
        />
        <FileField
          kind="poster"
          choice={poster}
          disabled={isPending}
          onChange={choice => choose(setPoster, choice)}
        />
      </Card>
    </Screen>
  );
}
