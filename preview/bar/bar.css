/* The bar takes room from the app and never lies over it: below at phone size, beside it in a wide window. */
html {
  --bar-height: 32px;
  --app-width: 100vw;
  --app-height: calc(100dvh - var(--bar-height));
  background: #2b3036;
}
html.simulator-open {
  --bar-height: 45dvh;
}

/* The app, and the layers that its dialogs add. */
body > div,
body > #root {
  position: fixed;
  top: 0;
  left: 0;
  width: var(--app-width);
  height: var(--app-height);
  contain: paint;
}
body > #root {
  background: #fff;
}
body > div:not(#root) {
  pointer-events: none;
}
:where(body > div:not(#root) > *) {
  pointer-events: auto;
}

#simulator {
  position: fixed;
  inset: var(--app-height) 0 0 0;
  display: flex;
  flex-direction: column;
  background: #2b3036;
  color: #e8eaed;
  font:
    14px/1.35 system-ui,
    sans-serif;

  .handle {
    display: flex;
    flex: none;
    gap: 8px;
    align-items: center;
    height: 32px;
    padding: 0 16px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  .handle span {
    flex: 1;
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .handle::after {
    content: '▲' / '';
    font-size: 10px;
  }
  .handle[aria-expanded='true']::after {
    content: '▼' / '';
  }
  .panel {
    display: none;
    overflow-y: auto;
    padding: 0 16px 16px;
  }
  .simulator-open & .panel {
    display: block;
  }
  p {
    margin: 0 0 8px;
  }
  p:empty {
    display: none;
  }
  .notice {
    color: #ffe08a;
  }
  section {
    margin-top: 12px;
    padding: 12px 12px 4px;
    border-radius: 8px;
    background: #fff;
    color: #202124;
    scroll-margin: 4px;
  }
  h2 {
    margin: 0 0 4px;
    font-size: 16px;
  }
  ul {
    margin: 0;
    padding: 0;
  }
  li {
    display: flex;
    gap: 8px;
    align-items: center;
    padding: 6px 0;
    border-top: 1px solid #e8eaed;
  }
  li div {
    flex: 1;
    min-width: 0;
    overflow-wrap: anywhere;
  }
  li b {
    font-weight: 600;
  }
  small,
  section p {
    display: block;
    color: #5f6368;
    font-size: 13px;
  }
  li button,
  input {
    box-sizing: border-box;
    min-height: 44px;
    padding: 0 12px;
    border: 1px solid #8a919d;
    border-radius: 8px;
    color: inherit;
    font: inherit;
  }
  input {
    width: 100%;
    margin-top: 4px;
  }
  li button {
    background: #f1f3f4;
    cursor: pointer;
  }
  li button:active {
    background: #dadce0;
  }
}

@media (min-width: 900px) {
  html {
    --app-width: 390px;
    --app-height: 100dvh;
  }
  #simulator {
    inset: 0 0 0 398px;
    max-width: 520px;
    padding-top: 8px;

    .panel {
      display: block;
    }
    .handle {
      pointer-events: none;
    }
    .handle::after {
      display: none;
    }
  }
}
