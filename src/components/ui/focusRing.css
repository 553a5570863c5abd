/* The browser's own ring is lost on a gradient. This one is dark beside light, so it shows on any ground. */
[role]:not(input, h1):focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px Canvas;
}

[role].rounded-full:not(input):focus-visible {
  outline-offset: 2px;
  box-shadow: 0 0 0 5px Canvas;
}
