fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  break-inside: avoid;
}
legend {
  float: left;
  padding: 0;
  font-size: 15px;
  font-weight: 700;
}

p {
  margin: 0;
  color: var(--muted);
}
p[role='alert'] {
  margin-bottom: 12px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 12px;
  margin: 0;
}
dt {
  color: var(--muted);
}
dd {
  margin: 0;
  text-align: right;
  font-weight: 600;
  user-select: all;
}

.row {
  display: flex;
  align-items: end;
  gap: 6px;
}
.row > * {
  flex: 1;
  min-width: 0;
}

label {
  display: grid;
  gap: 2px;
  font-size: 12px;
  color: var(--muted);
}
label:has([type='checkbox']) {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: inherit;
  color: inherit;
}

input,
select,
button,
::file-selector-button {
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  font-size: 14px;
}
input,
select {
  width: 100%;
  background: var(--field);
  color: var(--text);
}
input[type='checkbox'] {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--brand);
}
input[type='file'] {
  padding: 0;
}

button,
::file-selector-button {
  background: var(--tint);
  color: var(--brand);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--field);
}
.choice button {
  flex: auto;
  height: 28px;
  padding: 0 2px;
  background: none;
  color: var(--muted);
  font-size: 13px;
}
.choice button[aria-pressed='true'] {
  background: var(--brand);
  color: var(--on-brand);
}
header .choice {
  width: 160px;
}
form {
  display: grid;
  gap: 8px;
}
