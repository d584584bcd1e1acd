.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 4px 20px;
  border-radius: var(--pill);
  background: var(--accent);
  color: var(--card);
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  overflow-wrap: anywhere;
}

.button.secondary {
  border: 1px solid var(--control-border);
  background: var(--card);
  color: var(--text);
}

.button:disabled {
  opacity: 0.75;
  cursor: progress;
}

.icon-button,
.avatar,
.state-icon {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.icon-button.filled {
  background: var(--inset);
}

.stepper {
  display: flex;
  flex: none;
  align-items: center;
  border-radius: var(--pill);
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--control-border);
  font-size: 1rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

/* The quantity overlaps the buttons' padding, so that both stay 44px wide in a compact pill. */
.stepper span {
  width: 1.5rem;
  margin: 0 -9px;
  text-align: center;
  white-space: nowrap;
  pointer-events: none;
}

.stepper button {
  --stroke: linear-gradient(currentColor, currentColor) no-repeat center;

  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--stroke) / 12px 2px;
  outline-color: currentColor;
  outline-offset: -6px;
}

.stepper [data-step='1'] {
  background:
    var(--stroke) / 12px 2px,
    var(--stroke) / 2px 12px;
}

.toast {
  position: fixed;
  z-index: 3;
  inset: auto var(--gutter) 96px;
  max-width: 420px;
  margin: auto;
  border-radius: 14px;
  background: var(--text);
  color: var(--card);
  pointer-events: none;
}

.toast:not(:empty) {
  padding: 12px 16px;
  box-shadow: var(--shadow);
}

@media (hover: hover) {
  .button:hover {
    background: var(--text);
  }

  .button.secondary:hover,
  .icon-button:hover,
  .chips a:not([aria-current]):hover {
    background: var(--accent-soft);
  }
}
