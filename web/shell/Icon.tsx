/** @jsxImportSource preact */
/** The app's icon font weighs more than a whole public page, so these are strokes on a 24-unit grid. */
import type { VNode } from 'preact';

const RING = 'M12 3a9 9 0 1 0 .01 0Z';

const STROKES = {
  alert: `${RING}M12 7.5v5.5M12 16.3v.2`,
  ban: `${RING}M5.7 5.7l12.6 12.6`,
  calendar: 'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 10h16M8 3v4M16 3v4',
  call: 'M5.5 3.5h3l1.7 4.3-2.1 1.7a13 13 0 0 0 6.4 6.4l1.7-2.1 4.3 1.7v3a2 2 0 0 1-2.2 2A16.5 16.5 0 0 1 3.5 5.7a2 2 0 0 1 2-2.2Z',
  camera:
    'M5 7.5h2.5L9 5h6l1.5 2.5H19a2 2 0 0 1 2 2V17a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9.5a2 2 0 0 1 2-2ZM12 9.5a3.3 3.3 0 1 0 .01 0Z',
  check: 'M5 13l4.5 4.5L19 6.5',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  done: `${RING}M8 12.5l2.8 2.8L16 9`,
  down: 'M6 9.5l6 6 6-6',
  download: 'M12 4v11M7.5 10.5 12 15l4.5-4.5M4.5 16v2a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-2',
  home: 'M3 11.5 12 3.5l9 8M5.5 9.5V20H10v-6h4v6h4.5V9.5',
  hourglass: 'M6 3.5h12M6 20.5h12M7.5 3.5c0 8 9 9 9 17M16.5 3.5c0 8-9 9-9 17',
  lock: 'M7 10.5h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2ZM8 10.5v-3a4 4 0 0 1 8 0v3',
  offline: 'M4 4l16 16M16 18.5H7a4.5 4.5 0 0 1-.6-9M10 5.8a6 6 0 0 1 7.9 4.8 4 4 0 0 1 2.3 6.4',
  person: 'M12 3.5a4 4 0 1 0 .01 0ZM4.5 20.5c.6-4 3.8-6 7.5-6s6.9 2 7.5 6Z',
  photo:
    'M5 4.5h14a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-11a2 2 0 0 1 2-2ZM3 16l5.5-5 8.5 8.5M14 16l3-2.5 4 3.5M16 7.8a1.2 1.2 0 1 0 .01 0Z',
  retry: 'M19.5 13a7.5 7.5 0 1 1-2.6-6.2L19.5 9M19.5 4v5h-5',
  sent: 'M20.5 3.5l-17 7 7 3 3 7ZM10.5 13.5l10-10',
  sparkles: 'M10 7l2 5 5 2-5 2-2 5-2-5-5-2 5-2ZM18 3v6M15 6h6',
  unlink: 'M9.5 7.5H7a4.5 4.5 0 0 0 0 9h2.5M14.5 7.5H17a4.5 4.5 0 0 1 0 9h-2.5',
};

export type IconName = keyof typeof STROKES;

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={STROKES[name]} />
    </svg>
  );
}
