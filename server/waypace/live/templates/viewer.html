{% extends "web/base.html" %} {% block title %}Live tracking{% endblock %} {% block head %}
<link rel="stylesheet" href="/static/live/viewer.css" />
<script type="module" src="/static/live/viewer.js"></script>
{% endblock %} {% block map %}{% include "web/map.html" %}{% endblock %} {% block content %}
<section class="card message" data-view="connecting">
  <img src="/static/web/logo.svg" alt="" />
  <h1>Connecting</h1>
  <p class="muted">Getting the latest position. This page keeps trying by itself.</p>
  <noscript>Turn on JavaScript to follow along.</noscript>
</section>

<section class="card message" data-view="ended" hidden>
  <img src="/static/web/logo.svg" alt="" />
  <h1>Live tracking has ended</h1>
  <p class="muted">
    The workout is over, or sharing was stopped. This link no longer shows a position.
  </p>
</section>

<section class="card message" data-view="denied" hidden>
  <img src="/static/web/logo.svg" alt="" />
  <h1>This link does not work</h1>
  <p class="muted">Check that you copied all of it, or ask for a new one.</p>
</section>

<section class="card" data-view="session" hidden>
  <div class="runner">
    <span class="avatar" id="initials" aria-hidden="true"></span>
    <div>
      <h1 id="display-name"></h1>
      <span class="tag" id="status" role="status"></span>
    </div>
  </div>
  <p class="muted" id="status-message"></p>
  <dl class="stats">
    <div>
      <dt>Last seen</dt>
      <dd id="last-seen"></dd>
    </div>
    <div>
      <dt>Sharing since</dt>
      <dd id="started-at"></dd>
    </div>
  </dl>
  <a class="button" id="maps-link" target="_blank" rel="noreferrer">Open in a maps app</a>
</section>
{% endblock %}
