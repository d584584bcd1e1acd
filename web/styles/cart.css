.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 4px 12px;
  padding: 12px;
}

.line + .line {
  border-top: 1px solid var(--border);
}

.line .photo {
  width: 56px;
  height: 56px;
  border-radius: 10px;
}

.line-text {
  flex: 1 0 5.5rem;
}

.line-name {
  font-weight: 600;
  line-height: 1.25;
  text-wrap: pretty;
}

.line-detail {
  color: var(--muted);
  font-size: 0.875rem;
}

.total {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  padding: 12px 0 8px;
}

.total strong {
  font: 500 1.625rem/1.2 var(--serif);
}

.count-badge {
  position: absolute;
  top: 0;
  right: 0;
  min-width: 20px;
  padding: 0 5px;
  border-radius: var(--pill);
  background: var(--accent);
  color: var(--card);
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
}

.cart-bar .button {
  position: fixed;
  z-index: 2;
  inset: auto var(--gutter) 16px;
  width: auto;
  max-width: 480px;
  min-height: 54px;
  margin: auto;
  padding-block: 8px;
  box-shadow: var(--shadow);
}

.cart-bar-label {
  flex: 1;
  text-align: left;
}

[data-cart-text] {
  white-space: nowrap;
}

.side-cart {
  display: none;
}

@media (max-width: 359px) {
  .cart-bar .button {
    padding-inline: 16px;
    font-size: min(0.875rem, 5vw);
  }

  .line {
    column-gap: 8px;
  }

  .line .photo {
    width: 44px;
    height: 44px;
  }
}

@media (min-width: 960px) {
  .cart-bar,
  .cart-link {
    display: none;
  }

  .side-cart {
    position: sticky;
    top: 0;
    display: block;
    padding-top: 44px;
  }

  .side-cart > h2 {
    margin-bottom: 12px;
  }

  .side-cart .card {
    max-height: calc(100vh - 220px);
    overflow-y: auto;
  }

  .side-cart .empty-cart {
    padding: 0 24px 16px;
    border: 1px dashed var(--control-border);
    border-radius: 16px;
  }

  .side-cart .state h2 {
    font-size: 1.25rem;
  }
}
