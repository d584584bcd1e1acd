.product {
  display: grid;
  gap: 14px;
}

.product .photo {
  aspect-ratio: 1;
  border-radius: 20px;
}

.product h1 {
  margin: 6px 0 2px;
  font-size: 1.75rem;
}

.product .price {
  font-size: 1.3125rem;
}

.product .hint {
  margin: 14px 0 16px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.purchase-bar {
  position: fixed;
  z-index: 2;
  inset: auto 0 0;
  padding: 12px var(--gutter) 16px;
  border-top: 1px solid var(--border);
  background: var(--card);
}

.purchase-bar > div {
  display: flex;
  gap: 12px;
}

.purchase-bar .button {
  padding: 4px 8px;
}

.related h2 {
  margin: 32px 0 12px;
}

@media (min-width: 700px) {
  .product {
    grid-template-columns: 1fr minmax(300px, 1fr);
    align-items: center;
    gap: 32px;
  }

  .purchase-bar {
    position: static;
    padding: 8px 0 12px;
    border: 0;
    background: none;
  }
}
