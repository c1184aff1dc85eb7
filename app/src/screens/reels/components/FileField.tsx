import type { ReactElement } from 'react';
import { Button } from '@components/ui';
import { Field } from '@components/ui/Field';
import { reelUpload } from '@i18n/content';
import { REEL_FILES, type ReelFileKind, refuseReelFile } from '@marea/core';
import { pickFile } from '@platform/pickFile';
import type { PickedFile } from '@platform/pickFile.types';

export interface FileChoice {
  file?: PickedFile;
  error?: string;
}

interface FileFieldProps {
  kind: ReelFileKind;
  choice: FileChoice;
  disabled: boolean;
  onChange(choice: FileChoice): void;
}

/** Refuses a file of the wrong type or size as soon as she picks it. */
export function FileField({ kind, choice, disabled, onChange }: FileFieldProps): ReactElement {
  const { file, error } = choice;
  const choose = (): Promise<void> =>
    pickFile(REEL_FILES[kind].types).then(
      picked => {
        if (!picked) return;
        const refusal = refuseReelFile(kind, picked);
        onChange(refusal ? { error: refusal.message } : { file: picked });
      },
      () => onChange({ error: reelUpload.unreadable }),
    );
  return (
    <Field label={reelUpload.file(kind)} hint={reelUpload.fileHint(kind)} error={error}>
      <Button
        variant="secondary"
        icon={file ? 'done' : 'add'}
        label={file?.name ?? reelUpload.choose(kind)}
        aria-label={file && reelUpload.change(kind, file.name)}
        disabled={disabled}
        onPress={choose}
      />
    </Field>
  );
}
