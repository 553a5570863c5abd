export { RaisePrices as default } from '@/components/domain/series/RaisePrices';
