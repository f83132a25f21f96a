:host {
  display: grid;
  grid-template: 'header tools' var(--toolbar) 'sheet sheet' minmax(0, 1fr) / minmax(0, 1fr) auto;
  padding: var(--ion-safe-area-top, 0) var(--ion-safe-area-right, 0) var(--ion-safe-area-bottom, 0)
    var(--ion-safe-area-left, 0);
  background: var(--ground);
  color: var(--text);
  user-select: none;
  -webkit-touch-callout: none;
}

/* A narrow screen has no room for the tools beside the title. */
@media (max-width: 600px) {
  :host {
    grid-template: 'header' var(--toolbar) 'sheet' minmax(0, 1fr) 'tools' var(--toolbar) / minmax(
        0,
        1fr
      );
  }
}

header {
  display: flex;
  grid-area: header;
  gap: 4px;
  align-items: center;
  padding: 0 12px 0 2px;
  line-height: 1.2;
  contain: strict;
}

header h1 {
  margin: 0;
  font-size: min(1rem, 20px);
}

header .muted {
  font-size: min(0.8125rem, 16px);
  font-variant-numeric: tabular-nums;
}

.key {
  flex: none;
  max-width: 30%;
  padding: 2px 8px;
  overflow: hidden;
  background: var(--raised);
  font-size: 18px;
  font-weight: 800;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.position {
  margin-inline-start: 8px;
  color: var(--hot);
  font-size: 20px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}

/* With the tools beside the title, these would float mid-screen once the tools have faded. */
@media (width > 600px) {
  header .two-lines {
    order: 2;
  }

  .key,
  app-beat-flash {
    order: 1;
  }

  .key,
  .position,
  app-beat-flash {
    margin-inline: 0 8px;
  }
}

main {
  position: relative;
  grid-area: sheet;
  overflow: hidden;
  touch-action: none;
  contain: strict;
}

.break {
  position: absolute;
  inset: 0;
  display: grid;
  align-content: center;
  padding: 6vmin;
  background: var(--block);
  color: var(--on-block);
  font-size: clamp(1rem, 3.5vmin, 1.5rem);
  overflow-wrap: anywhere;
}

.break h2 {
  margin-bottom: 5vmin;
  padding-bottom: 5vmin;
  border-bottom: 6px solid var(--hot);
  font-size: 12vmin;
  letter-spacing: -0.04em;
  line-height: 1;
}

.break .next {
  font-size: 1.75em;
  font-weight: 800;
  line-height: 1.15;
}

.notice {
  z-index: 2;
  grid-area: sheet;
  display: flex;
  gap: 8px;
  align-items: center;
  align-self: end;
  pointer-events: none;
}

.notice button {
  margin-inline-start: auto;
  pointer-events: auto;
}
