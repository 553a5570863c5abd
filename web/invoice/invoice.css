@import '../shell/shell.css';
@import '@fontsource/space-mono/latin-700.css';

/* The page's 70 KB hold three font files, so letters beyond Western European ones come from the device. */
@font-face {
  font-family: 'DM Sans Latin';
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-400-normal.woff2');
  unicode-range: U+0-FF, U+2000-206F, U+20AC;
}
@font-face {
  font-family: 'DM Sans Latin';
  font-display: swap;
  font-weight: 700;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-700-normal.woff2');
  unicode-range: U+0-FF, U+2000-206F, U+20AC;
}
body {
  font-family: 'DM Sans Latin', system-ui, sans-serif;
}

.figure,
.sums dd {
  font-family: 'Space Mono', ui-monospace, monospace;
  font-weight: 700;
}
.apart,
.sums div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0 12px;
}
.apart > :first-child,
.sums dt {
  flex: 1 6rem;
}

.pill {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 2px 9px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 700;
}
.pill .icon {
  width: 0.875rem;
  height: 0.875rem;
  stroke-width: 2.2;
}

dt {
  color: var(--muted);
}
.facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px 12px;
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}
.facts dt {
  font-size: 0.8125rem;
}
/* With an even number of dates, the name has a row to itself. */
.facts div:first-child:nth-last-child(odd) {
  grid-column: span 2;
}

.items {
  margin-top: -10px;
  padding: 0;
}
.items li {
  padding: 10px 0;
  border-bottom: 1px solid var(--line);
}
.sums {
  display: grid;
  gap: 3px;
  padding-top: 10px;
  font-size: 0.875rem;
}
.remarks {
  white-space: pre-wrap;
}

.pay-bar {
  display: grid;
  gap: 8px;
  margin: auto -16px 0;
  padding: 10px 16px 12px;
  border: solid var(--line);
  border-width: 1px 0;
  background: var(--white);
}
.pay-bar > small,
.pay-bar noscript {
  text-align: center;
  text-wrap: balance;
}
.total {
  color: var(--green);
  font-size: 1.5rem;
}
/* On a phone that lies on its side, a pinned bar would cover the invoice. */
@media (min-height: 30rem) {
  .pay-bar {
    position: sticky;
    bottom: 0;
  }
  html {
    scroll-padding-bottom: 11rem;
  }
}
@media (min-width: 593px) {
  .pay-bar {
    margin: 0;
    border-width: 1px;
    border-radius: 22px;
  }
}
