button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
a,
#change-time {
  color: var(--info);
  font-weight: 600;
}
:is(a, button):focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}
:is(a, button:enabled):active {
  opacity: 0.6;
}
.button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.button:hover {
  border-color: var(--primary);
}
.button.accent {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
.button.destructive {
  border-color: transparent;
  background: var(--danger);
  color: var(--on-primary);
}
.button:disabled {
  background: var(--border);
  color: var(--text-secondary);
}
#confirm:disabled::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
.notice {
  margin: 4px 0 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--warning-background);
  color: var(--warning);
  font-size: 14px;
  font-weight: 500;
}
.notice.info {
  background: var(--info-background);
  color: var(--info);
}
:is(.notice, .error, #invitees):empty {
  display: none;
}
.field {
  display: grid;
  gap: 6px;
}
label,
h3 {
  font-size: 14px;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  min-height: 50px;
  padding: 13px 14px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  outline-color: var(--info);
  resize: vertical;
}
::placeholder {
  color: var(--text-secondary);
}
[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.error {
  color: var(--danger);
  font-size: 13px;
}
.status {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: min(440px, 100%);
  margin: auto;
  padding: 20px 0 32px;
  text-align: center;
}
.status > :is(h1, h2, p) {
  text-wrap: balance;
}
.status :is(h1, h2) {
  font-size: 22px;
  font-weight: 700;
}
.badge {
  display: grid;
  align-self: center;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--info-background);
  color: var(--info);
}
.badge .icon {
  width: 32px;
  height: 32px;
}
.badge.success {
  background: var(--success-background);
  color: var(--success);
}
.badge.danger {
  background: var(--danger-background);
  color: var(--danger);
}
.details,
.selection {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--background);
  font-size: 15px;
  text-align: start;
}
.details {
  display: grid;
  gap: 14px;
  margin: 12px 0;
}
.details li,
.selection {
  display: flex;
  align-items: center;
  gap: 12px;
}
:is(.details, .selection) p {
  display: grid;
  flex: 1;
}
strong {
  font-weight: 600;
}
.cancelled p {
  text-decoration: line-through;
}
.note {
  white-space: pre-wrap;
}
.actions,
.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}
.links a {
  padding: 12px;
  text-decoration: none;
}
