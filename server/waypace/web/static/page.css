@import url('theme.css');

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  min-height: 100vh;
  background: linear-gradient(var(--gradient), var(--background)) 0 0 / 100% 420px no-repeat
    var(--background);
  color: var(--text);
  font:
    14px/1.5 Poppins,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 22px;
  font-weight: 600;
  line-height: 1.3;
}
h2 {
  font-size: 17px;
  font-weight: 600;
}
.page-title {
  padding: 16px 8px 4px;
  color: #ffffff;
}
p a {
  color: var(--primary);
}
.muted {
  color: var(--text-muted);
}

.site-header {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 68px;
  padding: 0 max(20px, 50% - 616px);
  border-bottom: 4px solid var(--header-edge);
  border-radius: 0 0 25px 25px;
  background: var(--header);
  color: #ffffff;
  font-size: 20px;
  font-weight: 600;
}
main,
.cards,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
main {
  max-width: 560px;
  margin: 0 auto;
  padding: 12px;
}
main > .map {
  height: max(260px, 46vh);
}
@media (min-width: 860px) {
  main:has(> .map:not([hidden])) {
    grid-template-columns: minmax(0, 1fr) 380px;
    gap: 20px;
    max-width: 1280px;
    padding: 24px;
  }
  main > .map {
    height: max(420px, 100vh - 116px);
  }
}

.card {
  padding: 18px;
  border-radius: 25px;
  background: var(--surface);
}
.message {
  justify-items: center;
  margin-top: 40px;
  padding: 40px 24px;
  text-align: center;
}
.message img {
  width: 88px;
  padding: 20px;
  border-radius: 28px;
  background: var(--header);
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(76px, 1fr));
  gap: 12px;
}
.stats > div {
  display: flex;
  flex-direction: column-reverse;
}
.stats dd {
  font-size: 22px;
  font-weight: 600;
}
.stats dt,
.stats small {
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 400;
}

.button {
  display: grid;
  place-content: center;
  min-height: 52px;
  padding: 0 24px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 16px;
  font-weight: 600;
  text-decoration: none;
}
.button:hover,
.button:active {
  opacity: 0.85;
}

.tag {
  justify-self: start;
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--surface-muted);
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 600;
}
.tag.success {
  background: var(--success-tint);
  color: var(--success-text);
}
.tag.warning {
  background: var(--warning-tint);
  color: var(--warning-text);
}
