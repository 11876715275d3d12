#time-step,
#details-step {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}
#details-step h2 {
  margin-top: 8px;
}
.month-bar {
  display: flex;
  align-items: center;
}
.month-bar h2 {
  flex: 1;
  padding-left: 6px;
}
.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.icon-button:disabled {
  opacity: 0.3;
}
#weekdays,
#days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  place-items: center;
  gap: 4px 2px;
  color: var(--text-secondary);
}
#weekdays {
  margin: 4px 0 8px;
  font-size: 12px;
  font-weight: 600;
}
#days > * {
  display: grid;
  place-items: center;
  width: min(44px, 100%);
  aspect-ratio: 1;
  border-radius: 50%;
}
#days button,
#invitees button {
  background: var(--info-background);
  color: var(--info);
  font-weight: 600;
}
#days button:hover {
  box-shadow: inset 0 0 0 1px currentColor;
}
#day-title {
  margin-bottom: 12px;
  padding-left: 6px;
}
#times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(90px, 1fr));
  gap: 8px;
}
#times .button {
  min-height: 48px;
  padding: 0;
}
:is(#days, #times) button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  box-shadow: none;
}
.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  margin: auto -16px 0;
  padding: 12px 16px 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
/* On a short screen, the bar would cover the times that it asks for. */
.action-bar:has(#continue:disabled) {
  position: static;
}
#change-time,
#invitees button {
  flex: none;
  min-height: 44px;
}
#invitees {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
#invitees button {
  max-width: 100%;
  padding: 0 16px;
  border-radius: 22px;
  font-size: 14px;
}
@media (min-width: 900px) {
  #time-step {
    display: grid;
    grid-template: 1fr auto / 1fr 240px;
    column-gap: 28px;
  }
  #days {
    row-gap: 8px;
  }
  #days > * {
    width: min(50px, 100%);
  }
  #day-title {
    margin: 10px 0 12px;
  }
  #times {
    max-height: 400px;
    padding: 4px;
    overflow-y: auto;
  }
  .action-bar {
    position: static;
    grid-column: 1 / -1;
    justify-content: flex-end;
    margin: auto 0 0;
    padding: 16px 0 0;
  }
  .action-bar .button {
    flex: none;
    min-width: 240px;
  }
}
