.checkout {
  max-width: 600px;
}

/* Each level fills the page's height, so that the submit bar rests at the bottom under a short cart. */
.checkout main,
.checkout form,
.checkout-details {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
}

.checkout fieldset {
  display: contents;
}

.checkout .empty-cart {
  margin: auto 0;
  padding-bottom: 20vh;
}

.checkout h1 {
  margin-bottom: 10px;
}

.field {
  margin-top: 12px;
}

.field label {
  display: block;
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.field textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--card);
  font-size: 1rem;
  outline-offset: -2px;
  resize: none;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error:not(:empty) {
  margin-top: 4px;
  color: var(--danger);
  font-size: 0.875rem;
}

.checkout .hint {
  margin: 14px 0 20px;
  font-size: 0.84375rem;
}

.submit-bar {
  margin: auto calc(-1 * var(--gutter)) 0;
  padding: 0 var(--gutter) 16px;
  border-top: 1px solid var(--border);
  background: var(--card);
}

.submit-bar .notice,
.submit-bar .secondary {
  margin-top: 12px;
}

/* An alert is announced only if it was rendered before its text changed. */
.submit-bar .notice:empty {
  margin: 0;
  padding: 0;
}

.cart-changes {
  margin-bottom: 12px;
  padding: 16px;
  outline: 0;
}

.cart-changes h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
  color: var(--warning);
  font: 600 1.0625rem var(--sans);
}

.cart-changes li {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--card);
}

.order-sent {
  display: grid;
  gap: 12px;
  outline: 0;
}

.order-sent ul {
  border-top: 1px dashed var(--control-border);
}

.order-sent .photo {
  width: 44px;
  height: 44px;
}

.confirmation {
  padding: 16px 16px 8px;
  text-align: center;
}

.confirmation strong {
  font: 500 2.75rem/1.4 var(--serif);
  letter-spacing: 0.02em;
}

.order-total {
  display: flex;
  justify-content: space-between;
  padding: 16px 12px;
  border-top: 1px solid var(--border);
  font-weight: 600;
}

/* A short viewport, as with the keyboard open, needs all its height for the fields. */
@media (min-height: 560px) {
  .submit-bar {
    position: sticky;
    bottom: 0;
  }
}

@media (min-width: 960px) {
  .checkout {
    max-width: 980px;
    padding-bottom: 32px;
  }

  .checkout form {
    display: grid;
    grid-template-columns: 1fr 400px;
    align-items: start;
    gap: 36px;
  }

  .field:first-child {
    margin-top: 0;
  }

  .submit-bar {
    position: static;
    margin: 0;
    padding: 0;
    background: none;
  }

  .cart-changes > div {
    width: 384px;
    margin-left: auto;
  }
}
