/* React Native's defaults, under every class name. */
@layer base {
  .plain-view {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }

  .plain-text {
    position: relative;
    display: inline;
    line-height: normal;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .lines-1,
  .lines-2 {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  .lines-1 {
    white-space: nowrap;
  }

  .lines-2 {
    display: -webkit-box;
    overflow: clip;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  /* A covered screen keeps its layout, and costs no more until it is uncovered. */
  [inert] {
    content-visibility: hidden;
  }
}
