/* The list page. */
.tiles {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 8px;

  a {
    display: grid;
    padding: 8px 4px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--card);
    color: var(--text);
    font-size: 0.875rem;
    text-align: center;
    text-decoration: none;
  }

  a:hover {
    border-color: var(--primary);
  }

  a[aria-current='true'] {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }

  strong {
    font-size: 1.125rem;
  }
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;

  > * {
    flex: 1 1 130px;
  }

  .search {
    flex: 8 1 280px;
  }
}

.bulk {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 8px 17px;
  border-bottom: 1px solid var(--border);
  background: var(--page);
}

.bulk-actions {
  display: none;
  flex-wrap: wrap;
  gap: 8px;
  margin-left: auto;

  input[name='species'] {
    flex: auto;
    width: 250px;
  }
}

main:has([form='bulk']:checked) {
  .bulk {
    position: sticky;
    top: 0;
    z-index: 1;
  }

  .bulk-actions {
    display: flex;
  }
}

.recording {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 3fr) minmax(0, 3fr);
  gap: 8px 24px;
  padding: 8px 16px 16px;
  border-radius: 10px;
  scroll-margin-top: 80px;

  &:target,
  &:has([form='bulk']:checked) {
    border-color: var(--primary);
  }

  header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
  }

  header .check {
    margin-left: -12px;
    padding: 0 12px;
  }

  h2 {
    flex: 1 1 200px;
  }

  h2 i {
    display: inline-block;
  }

  audio {
    width: 100%;
    height: 44px;
  }

  audio::-webkit-media-controls-enclosure {
    border-radius: 8px;
    background: var(--tonal);
  }

  dl {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-content: start;
    gap: 2px 12px;
    font-size: 0.875rem;
  }

  dt {
    color: var(--secondary);
  }

  dd {
    color: var(--heading);
  }

  .stack {
    gap: 12px;
  }
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
}

.matches {
  display: grid;
  gap: 4px;
  padding: 0;
  font-size: 0.875rem;

  li {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 72px 2.5rem minmax(0, 1fr);
    align-items: center;
    gap: 4px 8px;
  }

  progress {
    width: 100%;
    height: 8px;
    overflow: hidden;
    border: 0;
    border-radius: 4px;
    background: var(--tonal);
    appearance: none;
  }

  progress::-webkit-progress-bar {
    background: var(--tonal);
  }

  progress::-webkit-progress-value {
    background: var(--primary);
  }

  progress::-moz-progress-bar {
    background: var(--primary);
  }
}

.score {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.seek-links {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;

  a {
    display: flex;
    align-items: center;
    gap: 4px;
    min-height: 32px;
    padding: 0 8px;
    border-radius: 8px;
    background: var(--tonal);
    color: var(--heading);
    font-size: 0.8125rem;
    text-decoration: none;

    @media (pointer: coarse) {
      min-height: 44px;
    }
  }

  /* A play triangle. */
  a::before {
    width: 8px;
    height: 10px;
    background: currentColor;
    clip-path: polygon(0 0, 100% 50%, 0 100%);
    content: '';
  }
}

.archive {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.paging {
  display: flex;
  justify-content: center;
  gap: 8px;
}

@media (720px <= width < 1100px) {
  .recording {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }

  .decision {
    grid-area: 2 / 2 / span 2;
  }
}

@media (width < 720px) {
  .tiles {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }

  .bulk {
    padding-inline: 0;
  }

  .bulk .button {
    flex: auto;
    padding-inline: 8px;
    font-size: 0.875rem;
  }

  .recording {
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }

  .badges {
    margin-top: 4px;
  }

  .matches li {
    grid-template-columns: minmax(0, 1fr) 56px 2.5rem;
  }

  .seek-links {
    grid-column: 1 / -1;
  }
}
