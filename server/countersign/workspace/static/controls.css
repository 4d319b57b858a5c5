.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text);
  font: var(--font-label);
  white-space: nowrap;
  cursor: pointer;
}
.card .button,
.dialog .button {
  background: var(--neutral-tint);
}
.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.9);
}
.button:disabled {
  opacity: 0.45;
  filter: none;
  cursor: not-allowed;
}
.button.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.button-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.button.button-plain {
  background: none;
  color: var(--accent);
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--text-muted);
  cursor: pointer;
}
.icon-button:hover {
  background: var(--neutral-tint);
  color: var(--text);
}
.icon-button:disabled {
  background: none;
  opacity: 0.3;
  cursor: default;
}
.row-actions {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: end;
}

.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text-muted);
  font: var(--font-label);
  cursor: pointer;
}
.card .chip {
  background: var(--neutral-tint);
  color: var(--neutral);
}
.chip:hover {
  text-decoration: none;
}
.chip.chip[aria-current],
.chip.chip:has(:checked) {
  background: var(--selected);
  color: var(--on-selected);
}
.chip:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  align-content: start;
}
.field > label,
.field > legend {
  padding: 0;
  color: var(--text-muted);
  font: var(--font-detail);
  font-weight: 700;
}
.field > legend {
  margin-bottom: 6px;
}
.input {
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-input);
  background: var(--input);
  color: var(--text);
  font: var(--font-body);
}
.input:focus {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
  outline-offset: 0;
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.input::placeholder,
.search input::placeholder {
  color: var(--text-muted);
}
input.input,
select.input {
  height: 48px;
  padding-block: 0;
}
select.input {
  padding-right: 40px;
  background: var(--input) url('select-arrow.svg') no-repeat right 14px center;
  text-overflow: ellipsis;
  appearance: none;
}
textarea.input {
  resize: vertical;
}
input[type='file'].input {
  height: auto;
  padding: 20px;
  border-style: dashed;
}
.input::file-selector-button {
  min-height: 44px;
  margin-right: 14px;
  padding: 0 20px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--selected);
  color: var(--on-selected);
  font: var(--font-label);
  cursor: pointer;
}
input[autocomplete='one-time-code'] {
  height: 60px;
  font: var(--font-heading);
  letter-spacing: 0.45em;
  text-align: center;
}
.field-error {
  color: var(--danger);
  font: var(--font-detail);
  font-weight: 600;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.checkbox .detail {
  display: block;
}
/* The input is the 44 px target, and its ::before is the visible box. */
.checkbox input {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  margin: 0 -10px;
  outline-offset: -6px;
  border-radius: var(--radius-input);
  cursor: pointer;
  appearance: none;
}
.checkbox input::before {
  display: grid;
  box-sizing: border-box;
  place-content: center;
  width: 24px;
  height: 24px;
  border: 1.5px solid var(--input-border);
  border-radius: 7px;
  background: var(--input);
  color: var(--on-selected);
  font: var(--font-label);
  content: '';
}
.checkbox input:checked::before {
  border-color: var(--selected);
  background: var(--selected);
  content: '✓' / '';
}
.checkbox input[type='radio']::before {
  border-radius: 50%;
}
.checkbox input[type='radio']:checked::before {
  border-width: 7px;
  background: var(--card);
  content: '';
}
.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.search {
  display: flex;
  flex: 1 1 16rem;
  align-items: center;
  gap: 10px;
  max-width: 26rem;
  padding: 0 18px;
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text-muted);
}
.search:focus-within {
  outline: 2px solid var(--primary);
}
.search input {
  width: 100%;
  height: 44px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font: var(--font-body);
}

.dialog {
  width: min(28rem, calc(100vw - 32px));
  padding: 24px;
  border: 0;
  border-radius: var(--radius-card);
  background: var(--card);
  color: var(--text);
  font: var(--font-body);
  text-align: left;
  white-space: normal;
  box-shadow: 0 16px 48px var(--scrim);
}
.dialog::backdrop {
  background: var(--scrim);
}
.dialog h2 {
  font: var(--font-title);
}
.dialog .cluster {
  justify-content: end;
}

.stepper {
  display: flex;
  align-items: center;
  gap: 4px;
  border-radius: var(--radius-pill);
  background: var(--card);
}
.choice-detail {
  margin-left: 36px;
}
.column-row {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr) auto;
  gap: 8px;
  align-items: center;
}

fieldset:has([value='manager']:checked) .choice-detail {
  display: none;
}
@media (max-width: 30rem) {
  .column-row {
    grid-template-columns: minmax(0, 1fr) auto;
    margin-bottom: 12px;
  }
  .column-row input {
    grid-column: 1 / -1;
  }
}
form[aria-busy] .button {
  opacity: 0.7;
  cursor: progress;
}
