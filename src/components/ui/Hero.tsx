import type { ReactNode } from 'react';
import { BrandGradient } from './Gradient';
import { View } from './plain';

/** The gradient panel, at most one a screen. Its text is solid white. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-panel bg-blue p-4.5">
      <BrandGradient />
      <View className="gap-1">{children}</View>
    </View>
  );
}

export function HeroProgress({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="my-2 h-2 rounded-full bg-white/30"
    >
      <View className="h-2 rounded-full bg-white" style={{ width: `${percent}%` }} />
    </View>
  );
}
