.top-bar,
.page {
  max-width: 1120px;
  margin: 0 auto;
  padding: 20px;
}

.page {
  padding-top: 12px;
  padding-bottom: 48px;
}

.narrow {
  max-width: 440px;
  margin: 0 auto;
  padding: clamp(20px, 6vw, 56px) 20px 32px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack.tight {
  gap: 8px;
}

.row,
.brand,
.top-bar {
  display: flex;
  align-items: center;
  gap: 12px;
}

.spread {
  justify-content: space-between;
}

.wrap {
  flex-wrap: wrap;
}

.grow {
  flex: 1 1 auto;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 350px;
  align-items: start;
  gap: 16px;
}

.brand {
  gap: 8px;
  min-height: 44px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.brand img {
  width: 36px;
  height: 36px;
}

.top-bar {
  flex-wrap: wrap;
  column-gap: 32px;
}

.top-bar nav {
  display: flex;
  gap: 4px;
}

.top-bar nav a {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 14px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.top-bar nav a:hover {
  background: var(--recessed);
}

.top-bar nav a[aria-current] {
  background: var(--accent);
  color: var(--text);
}

.account {
  margin-left: auto;
}

.card {
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.card.flush {
  padding: 0;
  overflow: hidden;
}

.card.highlighted {
  background: linear-gradient(135deg, var(--highlight), #fffdf8);
}

.card.dialog {
  align-self: center;
  width: min(100%, 480px);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  text-align: center;
}

.empty img {
  width: 200px;
  margin-bottom: 12px;
}

.empty .button {
  margin-top: 12px;
}

.hero {
  padding: 56px 24px 0;
  background: radial-gradient(
    circle at 73% 76px,
    var(--accent) 44px,
    var(--highlight) 45px 70px,
    transparent 71px
  );
}

.hero img {
  display: block;
  width: 100%;
}

@media (max-width: 860px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  /* In one column, a long card follows the short ones of both columns. */
  .columns > .stack {
    display: contents;
  }

  .card.long {
    order: 1;
  }

  .top-bar nav {
    order: 1;
    width: 100%;
  }
}

@media screen and (max-width: 700px) {
  .wide-only {
    display: none !important;
  }

  .top-bar nav a {
    gap: 4px;
    padding: 0 4px;
    font-size: 0.8125rem;
  }
}
