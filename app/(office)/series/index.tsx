export { SeriesList as default } from '@/components/domain/series/SeriesList';
