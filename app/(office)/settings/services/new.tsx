import type { ReactNode } from 'react';
import { ServiceForm } from '@/components/domain/services/ServiceForm';

export default function NewServiceRoute(): ReactNode {
  return <ServiceForm />;
}
