/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { tooLarge } from '@/domain/media/files';
import { LIMITS } from '@contracts/limits';
import { Icon } from '../shell/Icon';
import { Notice } from '../shell/Notice';

/** The form's photos. The script makes a tile for each from the template. */
export function PhotoWells(): VNode {
  return (
    <div className="field">
      <div className="label">
        Photos
        <small aria-live="polite">
          <span id="photo-count">0</span> of {LIMITS.requestPhotos}
        </small>
      </div>
      <div className="photos">
        <label id="add-photo">
          <input
            id="photo-picker"
            type="file"
            multiple
            accept="image/jpeg,image/png,.heic,.heif"
            data-too-large={tooLarge('photo').message}
          />
          <span>
            <Icon name="camera" />
            Add photo
          </span>
        </label>
      </div>
      <template id="photo-tile">
        <div className="photo" role="group">
          <Icon name="photo" />
          <small />
          <img alt="" hidden />
          <progress aria-label="Uploading" value={0} />
          <button type="button" className="again red">
            <Icon name="retry" />
            Retry
          </button>
          <button type="button" className="remove">
            <Icon name="close" />
          </button>
        </div>
      </template>
      <small>JPEG, PNG or HEIC, up to {LIMITS.photoBytes / 2 ** 20} MB each.</small>
      <Notice
        id="photo-limit"
        hidden
        tone="amber"
        icon="photo"
        title={`You can add up to ${LIMITS.requestPhotos} photos`}
      >
        Remove one to add another.
      </Notice>
      <Notice id="photo-refused" hidden tone="red" icon="alert" title="Not every photo could be added">
        <span id="photo-reasons" />
      </Notice>
      <Notice id="no-camera" hidden tone="blue" icon="camera" title="No access to your camera or photos?">
        Open your device’s Settings, choose this browser, and allow them. You can also send your request
        without photos.
      </Notice>
    </div>
  );
}
