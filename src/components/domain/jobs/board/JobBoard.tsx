import type { ReactNode } from 'react';
import { useDesk } from '@/hooks/useDesk';
import { DeskBoard } from './DeskBoard';
import { PhoneBoard } from './PhoneBoard';
import { useBoard } from './useBoard';

export function JobBoard(): ReactNode {
  const board = useBoard();
  return useDesk() ? <DeskBoard board={board} /> : <PhoneBoard board={board} />;
}
