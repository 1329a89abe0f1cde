{% extends "web/base.html" %} {% block title %}Run with {{ name }}{% endblock %} {% block content %}
<section class="card message">
  <img src="/static/web/logo.svg" alt="" />
  <h1>Run with {{ name }}</h1>
  <p class="muted">Follow each other on Waypace to share workouts and take on challenges.</p>
  <a class="button" href="waypace://i/{{ token }}">Open in Waypace</a>
  <p class="muted">New to Waypace? Install the app, sign up, and open this link again.</p>
</section>
{% endblock %}
