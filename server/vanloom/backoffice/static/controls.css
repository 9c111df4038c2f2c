.button,
.icon-button,
.chips a {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  transition:
    transform 0.12s,
    filter 0.12s;
}

:is(.button, .icon-button, .chips a):hover {
  filter: brightness(0.97);
}

:is(.button, .icon-button, .chips a):active {
  transform: scale(0.97);
}

.button {
  min-height: 50px;
  padding: 0 20px;
  border: 1px solid var(--control-border);
  border-radius: 16px;
  background: var(--card);
}

.button.small {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 14px;
  font-size: 0.875rem;
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  box-shadow: 0 6px 14px rgb(214 168 0 / 25%);
}

.button.plain {
  min-height: 44px;
  border-color: transparent;
  background: none;
}

.button.danger {
  color: var(--error);
}

.button.destructive {
  border-color: transparent;
  background: var(--error);
  color: var(--surface);
}

.icon-button {
  width: 44px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a {
  padding: 0 clamp(12px, 2vw, 18px);
  min-width: 44px;
  border-radius: 999px;
  background: var(--recessed);
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.chips a[aria-current] {
  background: var(--text);
  color: var(--surface);
}

input,
select {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  text-overflow: ellipsis;
}

select {
  appearance: none;
  padding-right: 36px;
  background: var(--surface) url('chevron.svg') no-repeat right 12px center / 18px;
}

input::placeholder {
  color: var(--text-muted);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

input.code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}

input[type='file'] {
  padding: 6px;
  font-size: 0.875rem;
}

input::file-selector-button {
  height: 36px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 11px;
  background: var(--recessed);
  font: inherit;
  font-weight: 600;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field label,
.field-error {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.125rem;
}

.field-error {
  color: var(--error);
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

.inline-form {
  display: grid;
  align-items: start;
  gap: 12px;
}

.toolbar {
  display: flex;
  flex: 0 1 580px;
  flex-wrap: wrap;
  gap: 8px;
}

.toolbar select {
  flex: 1 1 170px;
  width: 0;
}

.search {
  position: relative;
  flex: 4 1 160px;
}

.search .icon {
  position: absolute;
  top: 15px;
  left: 14px;
  color: var(--text-muted);
}

.search input {
  padding-left: 42px;
}

.badge,
.banner {
  background: var(--tone-background);
  color: var(--tone);
  font-weight: 600;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  white-space: nowrap;
}

.highlighted .badge.accent {
  background: var(--accent);
  color: var(--text);
}

.banner {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
}

@media (min-width: 701px) {
  .inline-form {
    grid-template-columns: 1fr auto;
  }

  /* Level with the input, below the label. */
  .inline-form .button {
    margin-top: calc(1.125rem + 6px);
  }
}

@media (prefers-reduced-motion) {
  * {
    transition: none !important;
  }
}
