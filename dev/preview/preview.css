/* A phone draws no focus ring around a text input, and its scroll bars take no width. */
#root :is(input, textarea) {
  outline: none;
}
#root * {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}

/* Focusing a field while its sheet slides in would make a browser scroll the sheet's clipping container. */
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A phone keeps a hidden screen's layout. Without it, FlashList measures rows of no height and renders them all. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a desktop, the app keeps a phone's width. */
@media (min-width: 600px) {
  body {
    background: #e7e5e4;
  }
  body #root {
    width: 412px;
    margin: 0 auto;
    overflow: hidden;
    box-shadow: 0 0 48px rgb(28 25 23 / 14%);
  }
}

.preview-dialog {
  box-sizing: border-box;
  width: 304px;
  padding: 22px 18px 16px;
  border: 0;
  border-radius: 28px;
  background: #fff;
  color: #1c1917;
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  box-shadow: 0 16px 48px rgb(28 25 23 / 24%);
}
.preview-dialog::backdrop {
  background: rgb(28 25 23 / 40%);
}
.preview-dialog h2 {
  margin: 0 6px;
  font-size: 17px;
  font-weight: 600;
}
.preview-dialog p {
  margin: 8px 6px 0;
  color: #57534e;
  white-space: pre-line;
}
.preview-dialog input {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  margin-top: 16px;
  padding: 0 14px;
  border: 1px solid #8f8984;
  border-radius: 14px;
  font: inherit;
  font-size: 18px;
}
.preview-dialog .actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}
.preview-dialog button {
  flex: 1 1 auto;
  min-width: 45%;
  min-height: 46px;
  padding: 0 14px;
  border: 0;
  border-radius: 23px;
  background: #efede8;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.preview-dialog button:active {
  opacity: 0.7;
}
.preview-dialog .primary {
  background: #0b7a5c;
  color: #fff;
}
.preview-dialog .destructive {
  background: #ffecef;
  color: #be123c;
}

.preview-notice {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 12px) 12px auto;
  z-index: 10000;
  box-sizing: border-box;
  max-width: 388px;
  max-height: 40vh;
  margin: 0 auto;
  padding: 14px 16px;
  overflow: hidden;
  border-radius: 18px;
  background: #1c1917;
  color: #e7e5e4;
  font:
    13.5px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-line;
  box-shadow: 0 8px 24px rgb(28 25 23 / 30%);
  pointer-events: none;
}
.preview-notice::before {
  content: attr(data-title);
  display: block;
  color: #8fe0c0;
  font-weight: 600;
}
.preview-notice::after {
  content: attr(data-text);
}
