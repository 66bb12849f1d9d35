import * as z from 'zod';

const ATTACHMENT_PATTERN = /\[\[file (\{.*\})\]\]$/;

const attachmentSchema = z.object({ file_name: z.string(), file_url: z.string() });

/** Replaces the `[[file {JSON}]]` that ends `comment` with the file's name and address. */
export function formatAttachment(comment: string): string {
  return comment.replace(ATTACHMENT_PATTERN, (markup, json: string) => {
    try {
      const attachment = attachmentSchema.parse(JSON.parse(json));
      return `${attachment.file_name}: ${attachment.file_url}`;
    } catch {
      // Markup of an unknown shape is kept, so that nothing is lost.
      return markup;
    }
  });
}
