export { BookingLinkScreen as default } from '@/components/domain/requests/BookingLinkScreen';
