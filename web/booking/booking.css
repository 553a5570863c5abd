@import '../shell/shell.css';

.hero p {
  font-size: 0.875rem;
}
.notice {
  scroll-margin: 16px;
}
#photo-reasons,
.fact p {
  white-space: pre-line;
}
#send {
  margin-top: 6px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.label small {
  font-weight: 400;
}
.label,
.error,
.field > small {
  padding: 0 2px;
}
.error {
  color: var(--red);
  font-size: 0.8125rem;
}
.error:empty {
  display: none;
}

.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 10px;
}
.pair > * {
  flex: 1 9.5rem;
}
.roomy > * {
  flex-basis: 15rem;
}

.field > input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  appearance: none;
  background: var(--white);
  /* Safari zooms in on a field with smaller text. */
  font-size: 1rem;
  outline-offset: -1px !important;
}
.field > [type='date'] {
  padding-right: 10px;
}
::-webkit-date-and-time-value {
  text-align: left;
}
textarea {
  min-height: 5.75rem;
  resize: vertical;
  field-sizing: content;
}
.field [aria-invalid='true'] {
  border-color: var(--red);
  outline-color: var(--red);
}

.select {
  position: relative;
  display: flex;
  align-items: center;
}
.select select {
  padding-right: calc(1.25rem + 16px);
  text-overflow: ellipsis;
}
.select .icon {
  position: absolute;
  right: 12px;
  color: var(--muted);
  pointer-events: none;
}

/* The real control lies unseen over what is drawn for it, and takes the taps and the keys. */
.chips label,
#add-photo {
  position: relative;
  display: grid;
  color: var(--blue);
  font-size: 0.8125rem;
  font-weight: 700;
}
label input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
label span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  text-align: center;
}
label :focus-visible + span {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
.chips label:active,
#add-photo:active {
  opacity: 0.75;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips label {
  flex: 1 6.25rem;
}
.chips span {
  min-height: 44px;
  border: 1px solid var(--blue-edge);
  border-radius: 99px;
  background: var(--white);
}
.chips .icon {
  display: none;
  width: 1rem;
  stroke-width: 2.2;
}
.chips :checked + span {
  border-color: var(--blue);
  background: var(--blue);
  color: var(--white);
}
.chips :checked + span .icon {
  display: block;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(6.25rem, 22%), 1fr));
  gap: 8px;
}
.photos > * {
  aspect-ratio: 5 / 4;
}
#add-photo span {
  flex-direction: column;
  border: 1px dashed var(--brand);
  border-radius: 16px;
  background: var(--soft);
}
.photo {
  position: relative;
  display: grid;
  place-content: end center;
  justify-items: center;
  overflow: hidden;
  padding: 0 8px 18px;
  border-radius: 16px;
  background: var(--track);
  color: var(--grey);
}
.photo small {
  overflow: hidden;
  max-width: 100%;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.photo img,
.photo progress,
.photo button {
  position: absolute;
}
.photo img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.photo progress {
  bottom: 4px;
  left: 10%;
  width: 80%;
  accent-color: var(--brand);
}
.photo .again {
  inset: auto 0 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  width: 100%;
  height: 44px;
  border-radius: 0 0 16px 16px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.photo .remove {
  top: 0;
  right: 0;
  display: grid;
  place-content: start end;
  width: 44px;
  height: 44px;
  padding: 5px;
  border: 0;
  background: none;
  outline-offset: -4px;
}
.remove .icon {
  width: 26px;
  height: 26px;
  padding: 5px;
  border-radius: 50%;
  background: var(--white);
  color: var(--ink);
  stroke-width: 2.2;
}
.photo:not([data-state='uploading']) progress,
.photo:not([data-state='failed']) .again {
  display: none;
}

.facts {
  padding-block: 5px;
}
.fact {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 12px;
  padding: 9px 0;
}
.fact + .fact {
  border-top: 1px solid var(--line);
}
.fact .icon {
  grid-row: span 2;
  align-self: center;
  width: 38px;
  height: 38px;
  padding: 9px;
  border-radius: 12px;
  background: var(--blue-fill);
  color: var(--blue);
}
