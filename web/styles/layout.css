.page {
  display: flex;
  flex-direction: column;
  max-width: 1280px;
  min-height: 100vh;
  min-height: 100dvh;
  margin: auto;
  padding: 0 var(--gutter);
}

.page.narrow {
  max-width: 480px;
}

.centered {
  margin: auto 0;
  padding-bottom: 32px;
}

.store-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0 12px;
}

.store-header h1 {
  flex: 1;
  font-size: clamp(1.375rem, 7.2vw, 2rem);
}

.store-name {
  padding-top: 3px;
  -webkit-line-clamp: 2;
}

.avatar {
  width: 52px;
  height: 52px;
  background: var(--avatar-soft);
  color: var(--avatar);
  font-size: 16px;
  font-weight: 600;
}

.navigation-header {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  margin: 8px -10px;
}

.navigation-header p {
  overflow: hidden;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.navigation-header .icon {
  width: 24px;
  height: 24px;
}

.wordmark {
  padding: 24px 0;
  color: var(--accent);
  font: 500 1.375rem var(--serif);
  text-align: center;
}

.footer {
  padding: 32px 0 8px;
  color: var(--subtle);
  font-size: 0.84375rem;
  text-align: center;
}

.footer a {
  display: inline-block;
  padding: 13px;
}

.state {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 340px;
  margin: auto;
  padding: 32px 0 8px;
  text-align: center;
  text-wrap: balance;
}

.state > p {
  margin: -6px 0 8px;
  color: var(--muted);
}

.state-icon {
  width: 64px;
  height: 64px;
  margin: 10px auto;
  background: var(--accent-soft);
  box-shadow: 0 0 0 10px #f4e9e480;
  color: var(--accent);
}

.state-icon .icon {
  width: 28px;
  height: 28px;
}

.article {
  max-width: 720px;
  padding-bottom: 48px;
}

.article section {
  margin-top: 16px;
  padding: 20px;
}

.article h2 {
  font-size: 1.375rem;
}

.article p {
  margin-top: 8px;
  color: var(--muted);
  font-size: 1rem;
  line-height: 1.55;
}

@media (min-width: 960px) {
  :root {
    --gutter: 32px;
  }

  .with-side-cart {
    display: grid;
    grid-template-columns: 1fr 360px;
    align-items: start;
    gap: 36px;
  }

  .store-header {
    padding: 32px 0 18px;
  }

  .navigation-header {
    margin-top: 32px;
  }

  .navigation-header p {
    text-align: left;
  }
}
