html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no width. */
body:not(.has-device-frame) * {
  scrollbar-width: none;
}

/*
 * react-native-web ignores the font scale, so every outermost Text (dir="auto") is zoomed instead.
 * Icon glyphs and tab labels do not scale on a phone.
 */
[data-text-size='large']
  :is([dir='auto'], input, textarea):not(
    [style*='font-family: material' i],
    [role='tablist']:has([data-testid^='tab.']) *,
    #preview-controls *
  ) {
  zoom: 1.5;
}

/* A phone applies thumbColor in both states. react-native-web makes the thumb teal when on. */
div:has(+ input[role='switch']:checked) {
  background-color: #ffffff !important;
}

.device-frame {
  flex: 1;
  min-width: 0;
  border: 0;
}

/* DESKTOP_QUERY in deviceFrame.ts. */
@media (min-width: 1100px) and (not (pointer: coarse)) {
  .has-device-frame #root {
    box-sizing: border-box;
    margin-right: var(--preview-panel-width);
    padding: 20px;
    overflow: auto;
    background: var(--preview-backdrop);
  }

  .device-frame {
    flex: none;
    width: var(--screen-width, 390px);
    height: var(--screen-height, 844px);
    max-height: 100%;
    margin: auto;
    border-radius: 16px;
    outline: 8px solid #31220a;
    background: var(--preview-page);
  }

  .has-device-frame .panel {
    inset: 0 0 0 auto;
  }

  .has-device-frame .preview-notice {
    inset: 12px calc(var(--preview-panel-width) + 12px) auto auto;
    max-width: 200px;
  }
}

.date-field {
  display: grid;
  gap: 8px;
  color: var(--preview-text);
  font:
    600 16px Asap,
    sans-serif;

  input {
    box-sizing: border-box;
    min-width: 0;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid var(--preview-border);
    border-radius: 8px;
    background: transparent;
    color: inherit;
    color-scheme: light dark;
    font:
      16px Asap,
      sans-serif;
  }
}
