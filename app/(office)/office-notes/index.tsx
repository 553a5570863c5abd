export { NoteList as default } from '@/components/domain/officeNotes/NoteList';
