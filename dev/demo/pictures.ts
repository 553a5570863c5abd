import sharp, { type Sharp } from 'sharp';

/** A room with a window at its top left, so that one can tell which way up it is. */
export const drawRoom = ({ width = 640, height = 480, wall = '#d9e8f2' } = {}): Sharp =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 64 48" preserveAspectRatio="none">
      <rect width="64" height="48" fill="${wall}"/><rect y="36" width="64" height="12" fill="#b08a5e"/>
      <rect x="4" y="4" width="20" height="18" fill="#2288ee" stroke="#fff" stroke-width="2"/>
      <rect x="32" y="24" width="26" height="15" rx="3" fill="#3f6f5a"/></svg>`),
  );
