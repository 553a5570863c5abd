/** The form's photos. Each is uploaded as soon as it is chosen, while the customer goes on typing. */
import { LIMITS } from '@contracts/limits';
import { byId, hide, reveal } from '../shell/dom';
import { post } from './calls';
import type { SavedPhoto } from './draft';
import { previewOf } from './preview';

interface Photo extends SavedPhoto {
  tile: HTMLElement;
  removal: AbortController;
  file?: File;
  uploading?: Promise<void>;
}

export interface Photos {
  saved(): SavedPhoto[];
  /** Waits for the uploads, and tries failed ones again. Resolves with the keys, or with none if one failed. */
  keys(): Promise<string[] | undefined>;
}

function draw({ tile, preview, key, uploading }: Photo): void {
  tile.dataset.state = key ? 'done' : uploading ? 'uploading' : 'failed';
  if (preview) Object.assign(tile.querySelector('img')!, { src: preview, hidden: false });
}

/** A page learns only of its own camera permission. If the device refuses the browser, the picker just closes. */
function explainNoCamera(picker: HTMLInputElement): void {
  picker.addEventListener('cancel', () => reveal('no-camera'));
  navigator.permissions
    ?.query({ name: 'camera' })
    .then(({ state }) => (byId('no-camera').hidden = state !== 'denied'))
    .catch(() => {});
}

export function startPhotos(slug: string, restored: SavedPhoto[], onChange: () => void): Photos {
  const picker = byId<HTMLInputElement>('photo-picker');
  const reasons = byId('photo-reasons');
  const photos = new Set<Photo>();

  function add(saved: SavedPhoto, file?: File): Photo {
    const tile = byId<HTMLTemplateElement>('photo-tile').content.firstChild!.cloneNode(true) as HTMLElement;
    const photo = { ...saved, tile, file, removal: new AbortController() };
    const [retryButton, removeButton] = tile.querySelectorAll('button');
    tile.setAttribute('aria-label', saved.name);
    tile.querySelector('small')!.textContent = saved.name;
    retryButton.setAttribute('aria-label', `Retry ${saved.name}`);
    retryButton.onclick = () => upload(photo);
    removeButton.setAttribute('aria-label', `Remove ${saved.name}`);
    removeButton.onclick = () => {
      remove(photo);
      hide('photo-limit');
      picker.focus();
    };
    byId('add-photo').before(tile);
    byId('photo-count').textContent = String(photos.add(photo).size);
    draw(photo);
    return photo;
  }

  function remove(photo: Photo): void {
    photo.removal.abort();
    photo.tile.remove();
    photos.delete(photo);
    byId('photo-count').textContent = String(photos.size);
    onChange();
  }

  function refuse(name: string, reason: string): void {
    reasons.append(`${name}: ${reason}\n`);
    reveal('photo-refused');
  }

  function change(photo: Photo, changes: Partial<Photo>): void {
    draw(Object.assign(photo, changes));
    onChange();
  }

  function upload(photo: Photo): Promise<void> {
    const body = new FormData();
    body.append('file', photo.file!);
    const uploading = post<{ key: string }>(`/media?slug=${slug}`, body, {
      signal: photo.removal.signal,
      onProgress: (share) => (photo.tile.querySelector('progress')!.value = share),
    }).then(({ answer, problem }) => {
      change(photo, { key: answer?.key, uploading: undefined });
      if (!problem) return;
      remove(photo);
      refuse(photo.name, problem.message);
    });
    change(photo, { uploading });
    return uploading;
  }

  picker.addEventListener('change', () => {
    hide('photo-limit', 'photo-refused', 'no-camera');
    reasons.textContent = '';
    for (const file of picker.files!) {
      if (photos.size === LIMITS.requestPhotos) reveal('photo-limit');
      else if (file.size > LIMITS.photoBytes) refuse(file.name, picker.dataset.tooLarge!);
      else {
        const photo = add({ name: file.name }, file);
        void upload(photo);
        void previewOf(file).then((preview) => change(photo, { preview }));
      }
    }
    picker.value = '';
  });
  explainNoCamera(picker);

  for (const saved of restored) {
    if (saved.key) add(saved);
    else refuse(saved.name, 'It had not finished uploading. Add it again.');
  }

  return {
    saved: () => [...photos].map(({ name, preview, key }) => ({ name, preview, key })),
    async keys() {
      const refusedBefore = reasons.textContent;
      for (const photo of photos) if (!photo.key) await (photo.uploading ?? upload(photo));
      const keys = [...photos].flatMap(({ key }) => key ?? []);
      // A photo that was refused during the wait must be seen before the request goes without it.
      return keys.length === photos.size && reasons.textContent === refusedBefore ? keys : undefined;
    },
  };
}
