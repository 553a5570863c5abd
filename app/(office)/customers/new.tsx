import type { ReactNode } from 'react';
import { CustomerForm } from '@/components/domain/customers/CustomerForm';

export default function NewCustomerRoute(): ReactNode {
  return <CustomerForm />;
}
