export * from '@/domain/time/periods';
