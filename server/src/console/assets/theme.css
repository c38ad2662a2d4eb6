/* Colour tokens, text and controls. The palette and the typeface are the app's. */
:root {
  color-scheme: light dark;
  --page: light-dark(#ffffff, #130c05);
  --card: light-dark(#f5ede0, #221707);
  --tonal: light-dark(#e8d4b8, #4f380f);
  --header: light-dark(#d4b88a, #31220a);
  --border: light-dark(#d4b88a, #4f380f);
  --input-border: light-dark(#ac802e, #8b6419);
  --primary: light-dark(#8b6419, #d4b88a);
  --on-primary: light-dark(#ffffff, #130c05);
  --heading: light-dark(#31220a, #f5ede0);
  --text: light-dark(#4f380f, #e8d4b8);
  --secondary: light-dark(#6d4e14, #d4b88a);
  --error: light-dark(#990000, #ffb4ab);
  --error-fill: light-dark(#ffe5e5, #4a1210);
  --success: light-dark(#1a6b1a, #b4dfb4);
  --success-fill: light-dark(#d4e8d4, #173517);
  --warning: light-dark(#9a4d00, #ffcc99);
  --warning-fill: light-dark(#fff4e6, #4a2800);
  --info: light-dark(#1e3a5f, #c5d9f7);
  --info-fill: light-dark(#e8f0fe, #1a2b44);
}

@font-face {
  font-family: Asap;
  font-weight: 400;
  src: url('Asap-Regular.ttf');
}

@font-face {
  font-family: Asap;
  font-style: italic;
  src: url('Asap-Italic.ttf');
}

@font-face {
  font-family: Asap;
  font-weight: 600;
  src: url('Asap-SemiBold.ttf');
}

@font-face {
  font-family: Asap;
  font-weight: 700;
  src: url('Asap-Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Asap,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  color: var(--heading);
}

h1 {
  font-size: 1.375rem;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

code {
  font-size: 0.8125rem;
}

:focus-visible {
  outline: 2px solid var(--heading);
  outline-offset: 2px;
}

.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 400;
}

input:not([type='checkbox']),
select {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--page);
  color: var(--heading);
  font:
    400 1rem Asap,
    sans-serif;
}

input::placeholder {
  color: var(--secondary);
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

input[type='checkbox'] {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.field {
  display: grid;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;

  &.outline,
  &.text {
    background: none;
    color: var(--primary);
  }

  &.outline {
    border-color: currentColor;
  }

  &.text {
    padding: 0 8px;
  }

  &.tonal {
    background: var(--tonal);
    color: var(--heading);
  }

  &.destructive {
    color: var(--error);
  }

  &:hover {
    text-decoration: underline;
  }

  &:active {
    opacity: 0.75;
  }
}

.badge {
  padding: 2px 12px;
  border: 1px solid var(--tone, var(--border));
  border-radius: 999px;
  background: var(--tone-fill, var(--page));
  color: var(--tone, var(--secondary));
  font-size: 0.8125rem;
  font-weight: 600;
}

.banner {
  padding: 12px;
  border-left: 4px solid var(--tone, var(--input-border));
  border-radius: 8px;
  background: var(--tone-fill, var(--tonal));
  color: var(--tone, var(--text));
  font-size: 0.875rem;
}

.error,
.rejected {
  --tone: var(--error);
  --tone-fill: var(--error-fill);
}

.approved {
  --tone: var(--success);
  --tone-fill: var(--success-fill);
}

.warning {
  --tone: var(--warning);
  --tone-fill: var(--warning-fill);
}

.selected,
.archived {
  --tone: var(--info);
  --tone-fill: var(--info-fill);
}
