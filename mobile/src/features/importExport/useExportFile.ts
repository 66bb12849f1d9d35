import { exportCsv, exportJson } from '@nowlane/core/import';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services/services';
import { useAccount } from '../../store/hooks';
import { yieldToRenderer } from './yieldToRenderer';

/** Keyed by file extension. */
const EXPORT_FORMATS = {
  json: { mimeType: 'application/json', serializeAccount: exportJson },
  csv: { mimeType: 'text/csv', serializeAccount: exportCsv },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function useExportFile(): UseMutationResult<void, Error, ExportFormat> {
  const account = useAccount();
  const { files } = useServices();
  return useMutation({
    async mutationFn(format) {
      const { mimeType, serializeAccount } = EXPORT_FORMATS[format];
      await yieldToRenderer();
      const context = account.getContext();
      await files.saveFile({
        name: `nowlane-${context.today}.${format}`,
        mimeType,
        text: serializeAccount(context),
      });
    },
  });
}
