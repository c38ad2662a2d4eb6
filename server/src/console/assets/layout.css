/* The page frame and the containers that every page uses. */
.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  padding: 8px max(24px, 50% - 616px);
  background: var(--header);
  color: var(--heading);

  a {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }

  .brand {
    font-size: 1.125rem;
    font-weight: 700;
  }

  nav {
    display: flex;
    flex-wrap: wrap;
  }

  nav a {
    flex: auto;
    padding: 0 16px;
    border-radius: 8px;
  }

  nav a[aria-current='true'] {
    background: var(--card);
  }

  .account {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-left: auto;
  }

  .account .button {
    color: inherit;
  }
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 1280px;
  margin: 0 auto;
  padding: 24px 24px 96px;
}

.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: start;
  gap: 16px;
}

.inline-form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;

  .field {
    flex: 1 1 140px;
  }

  .full-width {
    flex-basis: 100%;
  }
}

.text-width {
  max-width: 700px;
}

.steps {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

.sign-in {
  width: min(100%, 400px);
  margin: 6vh auto 0;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 48px 0;
  text-align: center;
  overflow-wrap: anywhere;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  z-index: 2;
  width: fit-content;
  margin: 0 auto;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--heading);
  color: var(--card);
  pointer-events: none;
  animation: hide-toast 0.3s 10s forwards;
}

@keyframes hide-toast {
  to {
    opacity: 0;
    visibility: hidden;
  }
}

@media (width < 720px) {
  main,
  .card,
  .site-header {
    padding-inline: 16px;
  }

  .site-header nav {
    order: 1;
    width: 100%;
    font-size: 0.875rem;
  }

  .site-header nav a {
    padding: 0 8px;
  }

  .account span {
    display: none;
  }
}
