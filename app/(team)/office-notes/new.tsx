export { NoteForm as default } from '@/components/domain/officeNotes/NoteForm';
