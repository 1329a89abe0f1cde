/* The script hides the map while there is no position; this covers the time before it runs. */
main:has([data-view='connecting']:not([hidden])) {
  display: block;
  max-width: 560px;
}
main:has([data-view='connecting']:not([hidden])) > .map {
  display: none;
}

[data-view='session'] {
  gap: 16px;
}
.runner {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 14px;
}
.avatar {
  display: grid;
  place-content: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 20px;
  font-weight: 600;
}
#status {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-top: 2px;
}
#status::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentcolor;
}
[data-view='session'] .stats {
  grid-template-columns: 3fr 2fr;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

@media (prefers-reduced-motion: no-preference) {
  #status.success::before {
    animation: pulse 1s ease-in-out infinite alternate;
  }
}
@keyframes pulse {
  to {
    opacity: 0.3;
  }
}
