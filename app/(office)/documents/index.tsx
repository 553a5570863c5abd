export { DocumentList as default } from '@/components/domain/documents/DocumentList';
