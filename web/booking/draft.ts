/** What has been entered so far. It outlives a reload but not the tab, since the computer may be a shared one. */
export type Fields = Partial<Record<string, string>>;

export interface SavedPhoto {
  name: string;
  /** A small copy as a data address, if this browser can draw the photo. */
  preview?: string;
  /** Once it has been uploaded. */
  key?: string;
}

export interface Draft {
  /** The same for every try, whatever is edited in between, so that the server stores one request at most. */
  idempotencyKey: string;
  fields: Fields;
  photos: SavedPhoto[];
}

/** Browsers withhold `randomUUID` from pages that are not served securely. */
export const newKey = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

// A browser that blocks storage throws at each use. The form then works, without outliving a reload.
export function readDraft(slug: string): Draft {
  const empty = { idempotencyKey: newKey(), fields: {}, photos: [] };
  try {
    return JSON.parse(sessionStorage.getItem(`booking ${slug}`) ?? 'null') ?? empty;
  } catch {
    return empty;
  }
}

export function writeDraft(slug: string, draft: Draft | null): void {
  try {
    sessionStorage.setItem(`booking ${slug}`, JSON.stringify(draft));
  } catch {}
}
