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

.has-device-frame {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 380px;
  background: var(--preview-backdrop);
}

.has-device-frame #root {
  box-sizing: border-box;
  padding: 20px;
  overflow: auto;
}

.device-frame {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: 100%;
  margin: auto;
  border: 0;
  border-radius: 16px;
  outline: 8px solid #31220a;
  background: var(--preview-page);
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
