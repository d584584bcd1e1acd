/* Leaves room for the fixed bottom bar. */
.catalog {
  padding-bottom: 80px;
}

.filters {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 10px;
}

.search {
  position: relative;
}

.search .icon {
  position: absolute;
  top: 14px;
  left: 14px;
  color: var(--muted);
  pointer-events: none;
}

.search input {
  width: 100%;
  height: 48px;
  padding: 0 16px 0 42px;
  border: 1px solid var(--border);
  border-radius: var(--pill);
  background: var(--card);
  font-size: 1rem;
  outline-offset: -2px;
  appearance: none;
}

.search input::-webkit-search-cancel-button {
  filter: grayscale(1);
}

.chips {
  position: relative;
  display: flex;
  gap: 8px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 4px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.chips a {
  flex: none;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--pill);
  background: var(--card);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 42px;
}

.chips [aria-current] {
  border-color: var(--text);
  background: var(--text);
  color: var(--card);
}

.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px 12px;
}

/* Without JavaScript, the deferred tiles stay in their `noscript`. */
.grid noscript {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: inherit;
  gap: inherit;
}

.tile {
  position: relative;
}

.tile a {
  display: block;
  border-radius: 16px 16px 4px 4px;
}

.tile .photo,
.tile-overlay {
  aspect-ratio: 10 / 11;
}

/* A square as tall as the 10:11 box: a square photo fills the box, and a tall one shows whole. */
.tile .photo img {
  left: -5%;
  width: 110%;
}

/* Covers the photo, to anchor the stepper to its corner from outside the link. */
.tile-overlay {
  position: absolute;
  top: 0;
  width: 100%;
  pointer-events: none;
}

.tile .stepper {
  position: absolute;
  right: 8px;
  bottom: 8px;
  box-shadow: var(--shadow);
  pointer-events: auto;
}

.tile .stepper.active {
  background: var(--accent);
  color: var(--card);
}

.tile .stepper:not(.active) > :not([data-step='1']) {
  display: none;
}

.tile .eyebrow {
  height: 1rem;
  margin-top: 8px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.offer-badge {
  position: absolute;
  top: 8px;
  left: 8px;
  padding: 3px 10px;
  border-radius: var(--pill);
  background: var(--accent);
  color: var(--card);
  font-size: 0.75rem;
  font-weight: 600;
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
  font-size: 1rem;
  font-weight: 600;
}

.price s {
  color: var(--subtle);
  font-size: 0.82em;
  font-weight: 400;
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 32px;
  color: var(--muted);
  text-align: center;
}

.pagination .button {
  flex: none;
  width: auto;
  padding: 0 15px;
}

/* A phone lays out the tiles below its first screen as they come near it. */
@media (max-width: 599px) {
  .tile:nth-child(n + 7) {
    content-visibility: auto;
    contain-intrinsic-height: auto 270px;
    overflow-clip-margin: 8px;
  }
}

@media (min-width: 600px) {
  .grid {
    grid-template-columns: repeat(auto-fill, minmax(168px, 1fr));
  }
}

@media (min-width: 960px) {
  .catalog {
    padding-bottom: 0;
  }

  .filters {
    flex-flow: row wrap;
    align-items: center;
    gap: 12px;
    margin-bottom: 18px;
  }

  .search {
    flex: 1 0 170px;
  }

  .chips {
    flex-wrap: wrap;
    max-height: 168px;
    margin: -4px;
    padding: 4px;
    scrollbar-width: thin;
  }
}
