import { LIMITS } from '@nowlane/core';
import { ImportError, MAX_IMPORT_BYTES, readImportFile } from '@nowlane/core/import';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button, type ButtonVariant } from '../../components/Button';
import { t } from '../../i18n';
import type { Files } from '../../services/files';
import { useServices } from '../../services/services';
import { ImportSheet, type NamedSource } from './ImportSheet';
import { yieldToRenderer } from './yieldToRenderer';

async function pickSource(files: Files): Promise<NamedSource | null> {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
  const bytes = await file.readBytes();
  await yieldToRenderer();
  return { name: file.name, source: readImportFile({ name: file.name, bytes }) };
}

function describeError(error: Error): string {
  if (!(error instanceof ImportError)) return t('importExport.errors.unreadable');
  return t(`importExport.errors.${error.code}`, {
    location: error.location,
    megabytes: LIMITS.bytesPerFile / 1024 ** 2,
  });
}

/** Picks a file, then shows its preview or the reason why it cannot be read. */
export function FileImportButton({
  label,
  variant,
}: {
  label: string;
  variant?: ButtonVariant;
}): ReactNode {
  const { files } = useServices();
  const selection = useMutation({ mutationFn: () => pickSource(files), gcTime: 0 });

  return (
    <>
      {selection.error && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={t('importExport.import.failed')}
          detail={describeError(selection.error)}
        />
      )}
      <Button
        icon="file-plus"
        variant={variant}
        label={label}
        loading={selection.isPending}
        onPress={() => selection.mutate()}
      />
      {selection.data && <ImportSheet key={selection.submittedAt} {...selection.data} />}
    </>
  );
}
