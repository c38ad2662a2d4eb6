@font-face {
  font-family: Asap;
  src: url('/preview/fonts/Asap-Regular.ttf');
}

@font-face {
  font-family: Asap;
  font-weight: 600;
  src: url('/preview/fonts/Asap-SemiBold.ttf');
}

:root {
  --preview-panel-width: min(390px, 100vw);
  --preview-backdrop: #e8d4b8;
  --preview-page: #ffffff;
  --preview-card: #f5ede0;
  --preview-header: #d4b88a;
  --preview-border: #c09c5c;
  --preview-accent: #8b6419;
  --preview-on-accent: #ffffff;
  --preview-text: #31220a;
  --preview-secondary-text: #6d4e14;
}

@media (prefers-color-scheme: dark) {
  :root {
    --preview-backdrop: #4f380f;
    --preview-page: #130c05;
    --preview-card: #31220a;
    --preview-header: #31220a;
    --preview-border: #8b6419;
    --preview-accent: #d4b88a;
    --preview-on-accent: #130c05;
    --preview-text: #f5ede0;
    --preview-secondary-text: #d4b88a;
  }
}

#preview-controls {
  color: var(--preview-text);
  color-scheme: light dark;
  font:
    14px/1.4 Asap,
    sans-serif;
  overflow-wrap: anywhere;

  :where(h2, h3, p, ul, dl, dd) {
    margin: 0;
  }

  h2 {
    font-size: 18px;
  }

  h3 {
    font-size: 16px;
  }

  ul {
    padding-left: 20px;
  }

  dt {
    color: var(--preview-secondary-text);
  }
}

.panel {
  position: fixed;
  inset: 0 auto 0 0;
  z-index: 20002;
  width: var(--preview-panel-width);
  overflow-y: auto;
  background: var(--preview-page);
  box-shadow: 0 0 0 1px var(--preview-border);

  > header {
    position: sticky;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 56px;
    padding: 0 16px;
    background: var(--preview-header);
  }

  > section {
    display: grid;
    gap: 8px;
    margin: 12px;
    padding: 12px;
    border-radius: 10px;
    background: var(--preview-card);
  }
}

/* No wider than the app's page margin, so that it covers no control. */
.panel-handle {
  position: fixed;
  top: 50%;
  translate: 0 -50%;
  left: 0;
  z-index: 20000;
  width: 16px;
  padding: 10px 0;
  border: 0;
  border-radius: 0 8px 8px 0;
  background: var(--preview-text);
  color: var(--preview-page);
  font:
    600 12px/16px Asap,
    sans-serif;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.panel-hint {
  color: var(--preview-secondary-text);
  font-size: 13px;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.panel-field {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  align-items: center;
  gap: 8px;
}

.panel-button,
.panel-field select {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 36px;
  padding: 4px 10px;
  border: 1px solid var(--preview-border);
  border-radius: 8px;
  background: var(--preview-page);
  color: var(--preview-text);
  font: inherit;
  text-decoration: none;
  cursor: pointer;

  @media (pointer: coarse) {
    min-height: 44px;
  }
}

.panel-button:is([aria-pressed='true'], :enabled:active) {
  background: var(--preview-accent);
  color: var(--preview-on-accent);
}

.panel-button:disabled {
  opacity: 0.5;
  cursor: default;
}

/* Between the header's two button slots. */
.preview-notice {
  position: fixed;
  inset: 4px 56px auto;
  z-index: 20001;
  display: grid;
  justify-items: center;
  gap: 4px;
  pointer-events: none;

  > * {
    padding: 6px 10px;
    border-radius: 8px;
    background: var(--preview-text);
    color: var(--preview-page);
    font-size: 12px;
    pointer-events: auto;
  }
}

.share-dialog {
  width: 340px;
  max-width: calc(100vw - 64px);
  padding: 16px;
  border: 1px solid var(--preview-border);
  border-radius: 16px;
  background: var(--preview-card);
  color: inherit;

  &[open] {
    display: grid;
    gap: 12px;
  }

  &::backdrop {
    background: rgb(19 12 5 / 60%);
  }

  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 4px 12px;
  }
}
