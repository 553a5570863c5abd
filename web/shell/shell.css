/* What the public pages share. The build adds the colours, from the app's palette. */
@import '@fontsource/dm-sans/400.css';
@import '@fontsource/dm-sans/700.css';

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

html {
  --gradient: linear-gradient(135deg, var(--blue), var(--brand));
  background: var(--blue-fill) linear-gradient(var(--page), var(--blue-fill)) no-repeat;
  color: var(--ink);
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 592px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  font:
    0.9375rem/1.4 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
@media (min-width: 700px) {
  body {
    padding-top: 40px;
  }
}

main {
  flex: 1;
}
footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding-top: 20px;
  color: var(--grey);
  font-size: 0.75rem;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.3;
}
h2 {
  margin: 8px 2px -2px;
  color: var(--grey);
  font-size: 0.75rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
small {
  display: block;
  color: var(--grey);
  font-size: 0.8125rem;
}
a {
  color: var(--blue);
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.business {
  display: flex;
  align-items: center;
  gap: 10px;
}
.business div {
  flex: 1;
}
.business strong {
  display: block;
  font-size: 1rem;
  line-height: 1.3;
}
.logo,
.round {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  height: 44px;
}
.logo {
  border-radius: 12px;
  background: var(--blue);
  color: var(--white);
  font-size: 15px;
  font-weight: 700;
}
img.logo {
  max-width: 96px;
  background: var(--white);
  object-fit: contain;
}
.round {
  border: 1px solid var(--line);
  border-radius: 50%;
  background: var(--white);
}

.hero {
  padding: 16px 18px;
  border-radius: 24px;
  background: var(--gradient);
  color: var(--white);
}
.card {
  padding: 15px 17px;
  border: 1px solid var(--line);
  border-radius: 22px;
  background: var(--white);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 46px;
  padding: 6px 18px;
  border: 1.5px solid var(--brand);
  border-radius: 99px;
  background: var(--white);
  color: var(--blue);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button.primary {
  min-height: 50px;
  border: 0;
  background: var(--gradient);
  color: var(--white);
}
.button:active,
.round:active {
  opacity: 0.75;
}
.button:disabled {
  cursor: progress;
  opacity: 0.8;
}

.blue {
  --tone: var(--blue);
  --fill: var(--blue-fill);
  --edge: var(--blue-edge);
}
.amber {
  --tone: var(--amber);
  --fill: var(--amber-fill);
  --edge: var(--amber-edge);
}
.green {
  --tone: var(--green);
  --fill: var(--green-fill);
  --edge: var(--green-edge);
}
.red {
  --tone: var(--red);
  --fill: var(--red-fill);
  --edge: var(--red-edge);
}
.grey {
  --tone: var(--grey);
  --fill: var(--grey-fill);
  --edge: var(--grey-edge);
}
.blue,
.amber,
.green,
.red,
.grey {
  border: 1px solid var(--edge);
  background: var(--fill);
  color: var(--tone);
}

.notice {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 18px;
  font-size: 0.875rem;
}
.notice > div {
  flex: 1 9rem;
}
.notice p {
  color: var(--ink);
  font-size: 0.8125rem;
}
.notice .button {
  align-self: center;
  margin-left: auto;
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 20px 8px 8px;
  text-align: center;
}
.outcome > span {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 6px;
  border-radius: 50%;
}
.outcome .icon {
  width: 40px;
  height: 40px;
  stroke-width: 2.2;
}
.outcome h1 {
  text-wrap: balance;
  outline: 0;
}
.outcome p {
  max-width: 22rem;
  color: var(--grey);
}
.outcome:only-child {
  margin: auto;
}
