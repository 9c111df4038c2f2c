.records {
  width: 100%;
  border-collapse: collapse;
}

.records :is(th, td) {
  padding: 12px 20px;
  text-align: left;
}

.records th {
  padding-top: 18px;
  white-space: nowrap;
}

.records .end {
  text-align: right;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}

.records tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

.records tr:has(.row-link):hover {
  background: var(--background);
}

.row-link {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
  overflow-wrap: break-word;
}

/* Extends the link's target over its whole row. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: clamp(8px, 2vw, 16px);
}

.statistics a {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: clamp(12px, 3vw, 20px);
  color: inherit;
  font-size: 0.8125rem;
  text-decoration: none;
}

.figure {
  display: block;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--tone-background, var(--accent-tint));
  color: var(--tone, inherit);
}

.highlighted .tile {
  background: var(--accent);
}

.tile img {
  width: 100%;
  height: 100%;
  min-height: 0;
  background: var(--surface);
  object-fit: contain;
}

.tile.photo {
  width: 100%;
  height: 200px;
}

.tile.photo .icon {
  width: 72px;
  height: 72px;
  stroke-width: 1;
}

.steps {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;
}

.steps li::before {
  display: block;
  height: 6px;
  margin-bottom: 8px;
  border-radius: 3px;
  background: var(--control-border);
  content: '';
}

.steps .complete::before {
  background: var(--accent);
}

.history li {
  position: relative;
  margin-left: 5px;
  padding: 0 0 16px 20px;
  border-left: 2px solid var(--border);
}

.history li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}

.history li::before {
  position: absolute;
  top: 0;
  left: -11px;
  width: 12px;
  height: 12px;
  border: 4px solid var(--card);
  border-radius: 50%;
  background: var(--accent);
  content: '';
}

.figures div {
  display: grid;
  grid-template-columns: 1fr fit-content(50%);
  gap: 16px;
  padding: 10px 0;
}

.figures div + div {
  border-top: 1px solid var(--border);
}

.figures dt {
  color: var(--text-secondary);
}

.figures dd {
  font-weight: 600;
  text-align: right;
}

.bullets {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.quantity {
  font-size: 1.125rem;
  font-weight: 700;
}

.tick-box {
  flex: none;
  width: 20px;
  height: 20px;
  border: 1.5px solid var(--text-muted);
  border-radius: 6px;
}

.swatch {
  display: inline-block;
  width: 12px;
  height: 12px;
  margin-right: 6px;
  border-radius: 50%;
  background: #2b2b2e;
  print-color-adjust: exact;
}

.swatch.red {
  background: #c8372a;
}

.swatch.greenYellow {
  background: linear-gradient(135deg, #3c8d3c 50%, var(--accent) 50%);
}

.swatch.mains {
  background: #8a5a2b;
}

/* On a phone, each row becomes a two-column card. */
@media screen and (max-width: 700px) {
  .collapsible thead {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
    height: 1px;
    overflow: hidden;
  }

  .collapsible tbody tr {
    display: grid;
    grid-template-columns: 1fr fit-content(50%);
    gap: 8px 12px;
    padding: 16px;
  }

  .collapsible tbody tr:first-child {
    border: 0;
  }

  .records.collapsible td {
    padding: 0;
  }

  .collapsible .full-width {
    grid-column: 1 / -1;
  }

  .collapsible td:is(:nth-child(2), :last-child):not(.full-width) {
    text-align: right;
  }
}
