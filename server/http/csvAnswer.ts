import type { FastifyReply } from 'fastify';
import type { CsvFile } from '@/domain/exports/csv';

/** Names the answer as a download, and returns its body. */
export function csvAnswer(reply: FastifyReply, { name, mimeType, content }: CsvFile): string {
  reply.type(`${mimeType}; charset=utf-8`).header('Content-Disposition', `attachment; filename="${name}"`);
  return content;
}
