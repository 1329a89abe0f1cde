{% extends "web/base.html" %} {% block title %}{{ route.name }}{% endblock %} {% block head %}
<link rel="stylesheet" href="/static/routes/route.css" />
<script type="module" src="/static/routes/route.js"></script>
{% endblock %} {% block map %}{% include "web/map.html" %}{% endblock %} {% block content %}
{% set distance = "%.2f"|format(route.distance_m / distance_unit.meters) %}
<section class="card" id="route" data-coordinates="{{ coordinates|tojson|forceescape }}">
  <div>
    <h1>{{ route.name }}</h1>
    {% if owner_name %}
    <p class="muted">Shared by {{ owner_name }}</p>
    {% endif %}
  </div>
  <dl class="stats">
    <div>
      <dt>Distance</dt>
      <dd>{{ distance }} <small>{{ distance_unit.symbol }}</small></dd>
    </div>
    {% if chart %}
    <div>
      <dt>Climb</dt>
      <dd>
        {{ (route.elev_gain_m / elevation_unit.meters)|round|int }}
        <small>{{ elevation_unit.symbol }}</small>
      </dd>
    </div>
    {% endif %}
  </dl>
  {% if route.start_place_name %}
  <p class="tag success">Starts at {{ route.start_place_name }}</p>
  {% endif %}
  <a class="button" href="waypace://r/{{ route.share_token }}">Open in Waypace</a>
</section>
<section class="card">
  <h2>Elevation</h2>
  {% if chart %}
  <figure class="elevation-chart muted">
    <div class="elevation-axis">
      {% for elevation_m in (chart.top_m, chart.bottom_m) %}
      <span>{{ (elevation_m / elevation_unit.meters)|round|int }} {{ elevation_unit.symbol }}</span>
      {% endfor %}
    </div>
    <svg viewBox="0 -8 100 116" preserveAspectRatio="none" role="img" aria-label="Elevation profile">
      <polygon points="0,108 {{ chart.points }} 100,108" />
      <polyline points="{{ chart.points }}" />
    </svg>
    <div class="distance-axis"><span>0</span><span>{{ distance }} {{ distance_unit.symbol }}</span></div>
  </figure>
  {% else %}
  <p class="muted">Elevation is not available for this area.</p>
  {% endif %}
</section>
{% endblock %}
